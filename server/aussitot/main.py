"""Production entry of the API: `python -m aussitot.main`."""

import uvicorn

from aussitot.app import create_app
from aussitot.logs import configure_logging
from aussitot.production import create_services, load_settings


def main() -> None:
    settings = load_settings()
    configure_logging()
    uvicorn.run(
        create_app(settings, create_services(settings)),
        host=settings.bind_address,
        port=settings.port,
        # A signature records the signer's IP address, which only a trusted proxy may supply.
        forwarded_allow_ips=settings.forwarded_allow_ips,
        # uvicorn's access log holds full paths, hence signing links, and its own handlers print exception messages.
        access_log=False,
        log_config=None,
        server_header=False,
    )


if __name__ == "__main__":
    main()
