from decimal import Decimal

from django.db import models


def check_choices(field: str, choices: type[models.TextChoices]) -> models.CheckConstraint:
    return models.CheckConstraint(name=f"%(class)s_{field}_valid", condition=models.Q((f"{field}__in", choices.values)))


def check_range(field: str, minimum: Decimal | int, maximum: Decimal | int) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"%(class)s_{field}_in_range", condition=models.Q((f"{field}__range", (minimum, maximum)))
    )


def check_not_empty(field: str) -> models.CheckConstraint:
    return models.CheckConstraint(name=f"%(class)s_{field}_not_empty", condition=~models.Q((field, "")))
