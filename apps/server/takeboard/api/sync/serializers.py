"""Base serializers of the synced tables."""

from typing import Any

from rest_framework import serializers

ROW_FIELDS = ["id", "updated_at", "deleted_at"]
EDITABLE_ROW_FIELDS = [*ROW_FIELDS, "field_edited_at"]


class RowSerializer(serializers.ModelSerializer[Any]):
    """Describes a ChangeSet row. Each field must name a column, because rows are read with `values_list`."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields


class EditableRowSerializer(RowSerializer):
    field_edited_at = serializers.DictField(child=serializers.IntegerField())


class RowInputSerializer(serializers.ModelSerializer[Any]):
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
