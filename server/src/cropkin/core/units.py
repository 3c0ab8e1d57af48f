from decimal import Decimal

KG_PER_POUND = Decimal("0.45359237")
