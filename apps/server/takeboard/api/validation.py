from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_input(serializer_class: type[BaseSerializer[Any]], data: Any, *, partial: bool = False) -> dict[str, Any]:
    """Return the validated values of `data`, or raise a validation error."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
