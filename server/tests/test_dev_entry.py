from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from app.core.config import Settings
from dev.__main__ import main
from dev.main import create_dev_app
from tests.support.api import post_receipt


@pytest.mark.parametrize(
    ("receipt", "is_pro"), [("fake-receipt-1717243200000", True), ("other-receipt", False)]
)
def test_dev_app_accepts_only_fake_receipts(database_url: str, receipt: str, is_pro: bool) -> None:
    with TestClient(create_dev_app(Settings(database_url=database_url))) as client:
        assert post_receipt(client, "apple", receipt).json()["pro"] is is_pro


def test_unreachable_database_is_reported_in_one_line(
    monkeypatch: pytest.MonkeyPatch, tmp_path: Path
) -> None:
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///thuban?host={tmp_path}")
    monkeypatch.setattr("sys.argv", ["dev"])
    with pytest.raises(SystemExit, match=r"\AAPI not started: PostgreSQL is unreachable.*\Z"):
        main()
