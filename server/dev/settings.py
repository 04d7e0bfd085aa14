from app.core.config import Settings


class DevSettings(Settings):
    database_url: str = "postgresql+psycopg:///thuban_dev"
