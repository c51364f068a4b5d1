from typing import Any

from rest_framework import serializers

from takeboard.api.sync.change_set import ChangeSetSerializer
from takeboard.projects.models.project import MAX_IDEMPOTENCY_KEY_LENGTH

# A batch holds the project's clock lock until its last write.
MAX_WRITES_PER_BATCH = 50


class BatchWriteSerializer(serializers.Serializer[Any]):
    method = serializers.ChoiceField(["POST", "PATCH", "DELETE"])
    path = serializers.CharField(allow_blank=True, max_length=200, help_text="Relative to /projects/{projectId}")
    body = serializers.DictField(required=False)
    idempotency_key = serializers.CharField(max_length=MAX_IDEMPOTENCY_KEY_LENGTH, trim_whitespace=False)


class BatchSerializer(serializers.Serializer[Any]):
    writes = serializers.ListField(child=BatchWriteSerializer(), min_length=1, max_length=MAX_WRITES_PER_BATCH)


class BatchResultSerializer(serializers.Serializer[Any]):
    applied_count = serializers.IntegerField(help_text="The number of leading writes that are stored, replays included")
    change_set = ChangeSetSerializer()
