"""Development entry point: prepares the database, then serves the API."""

import argparse
import sys

import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.database import prepare_database
from dev.main import create_dev_app
from dev.settings import DevSettings


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    settings = DevSettings()
    try:
        prepare_database(settings.database_url)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"API not started: PostgreSQL is unreachable at {make_url(settings.database_url)} "
            f"({cause}). Start it or set DATABASE_URL."
        )
    app = create_dev_app(settings)
    print(f"API: http://localhost:{arguments.port}", flush=True)
    uvicorn.run(app, host=arguments.host, port=arguments.port, log_level="warning")


if __name__ == "__main__":
    main()
