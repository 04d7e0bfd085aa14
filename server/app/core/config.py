from pydantic import FilePath, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    pro_product_id: str = "thuban_pro"

    apple_bundle_id: str | None = None
    apple_app_id: int | None = None
    apple_root_certificate_path: FilePath | None = None
    apple_accept_sandbox: bool = False

    google_package_name: str | None = None
    google_service_account_path: FilePath | None = None
    google_api_url: str = "https://androidpublisher.googleapis.com"

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        """Hosting providers issue postgres:// and postgresql:// URLs, which name no driver."""
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)
