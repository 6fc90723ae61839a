"""The operations of the OpenAPI document, for tests that walk all of them."""

from dataclasses import dataclass

from salonside.main import create_api

OPENAPI = create_api().openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    specification: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def is_for_register(self):
        return self.path.startswith("/register/")


OPERATIONS = [
    Operation(method.upper(), path, specification)
    for path, methods in OPENAPI["paths"].items()
    for method, specification in methods.items()
]
