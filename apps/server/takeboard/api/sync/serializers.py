"""Base serializers of the synced tables."""

from copy import copy
from typing import Any, ClassVar

from rest_framework import serializers

type Fields = dict[str, serializers.Field[Any, Any, Any, Any]]

ROW_FIELDS = ["id", "updated_at", "deleted_at"]
EDITABLE_ROW_FIELDS = [*ROW_FIELDS, "field_edited_at"]


class RowSerializer(serializers.ModelSerializer[Any]):
    """Describes a ChangeSet row. Each field must name a column, because `Table` selects it in SQL."""

    def get_fields(self) -> Fields:
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields


class EditableRowSerializer(RowSerializer):
    field_edited_at = serializers.DictField(child=serializers.IntegerField())


class RowInputSerializer(serializers.ModelSerializer[Any]):
    # By serializer class. Deriving the fields from the model on every request is slow.
    _unbound_fields: ClassVar[dict[type, Fields]] = {}

    def get_fields(self) -> Fields:
        if type(self) not in self._unbound_fields:
            self._unbound_fields[type(self)] = super().get_fields()
        return {name: copy(field) for name, field in self._unbound_fields[type(self)].items()}

    def build_standard_field(self, field_name: str, model_field: Any) -> Any:
        field_class, field_options = super().build_standard_field(field_name, model_field)
        if field_class is serializers.CharField and model_field.blank:
            # Free text is saved while the user types, so a trailing space must survive.
            field_options["trim_whitespace"] = False
        return field_class, field_options


class RowCreateSerializer(RowInputSerializer):
    id = serializers.UUIDField()


class RowUpdateSerializer(RowInputSerializer):
    edited_at = serializers.IntegerField(min_value=0, required=False, help_text="Epoch milliseconds")


class MoveSerializer(serializers.Serializer[Any]):
    after_id = serializers.UUIDField(allow_null=True)


class CursorSerializer(serializers.Serializer[Any]):
    updatedAfter = serializers.DateTimeField(required=False)  # noqa: N815 - query parameters keep their case
