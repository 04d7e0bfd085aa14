from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.core.config import Settings
from app.entitlement.schemas import Store
from app.main import create_app
from dev.fake_verifier import FakeVerifier


def create_dev_app(settings: Settings) -> FastAPI:
    """Accepts the fake store's receipts, and requests from the browser preview's origin."""
    app = create_app(settings, verifiers=dict.fromkeys(Store, FakeVerifier()))
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["GET", "POST"])
    return app
