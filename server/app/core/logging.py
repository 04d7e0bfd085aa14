import logging

# uvicorn.access records client addresses. httpx2 records outgoing URLs, and a Play Developer API
# URL contains the purchase token.
REQUEST_LOGGER_NAMES = ("uvicorn.access", "httpx2")


def disable_request_logging() -> None:
    for name in REQUEST_LOGGER_NAMES:
        logging.getLogger(name).disabled = True
