"""Prints openapi.json."""

import json

from aussitot.app import define_api

if __name__ == "__main__":
    print(json.dumps(define_api().openapi(), indent=2))
