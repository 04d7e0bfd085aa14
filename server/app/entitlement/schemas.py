import datetime
from enum import StrEnum

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field


class Store(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class VerificationRequest(BaseModel):
    store: Store
    receipt: str = Field(
        min_length=1,
        max_length=32_768,
        description="Apple: the signed transaction (JWS). Google: the purchase token.",
    )


class Entitlement(BaseModel):
    model_config = ConfigDict(frozen=True)

    pro: bool
    purchase_id: str | None = Field(serialization_alias="purchaseId")
    purchased_at: AwareDatetime | None = Field(serialization_alias="purchasedAt")


FREE_ENTITLEMENT = Entitlement(pro=False, purchase_id=None, purchased_at=None)


def create_pro_entitlement(purchase_id: str | None, purchased_at_ms: int) -> Entitlement:
    purchased_at = datetime.datetime.fromtimestamp(purchased_at_ms // 1000, datetime.UTC)
    return Entitlement(pro=True, purchase_id=purchase_id, purchased_at=purchased_at)
