from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import JSON, Dialect, TypeDecorator


class TypedJson(TypeDecorator[Any]):
    impl = JSON
    cache_ok = True

    def __init__(self, value_type: type) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type
        self.adapter: TypeAdapter[Any] = TypeAdapter(value_type)

    def process_bind_param(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.validate_python(value)


def create_json_type(value_type: type) -> Any:
    """Return an `sa_type` that stores an immutable dataclass or Pydantic model as JSON."""
    return TypedJson(value_type)
