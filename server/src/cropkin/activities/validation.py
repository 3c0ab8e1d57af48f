"""Rules that span several fields, checked on the record that a create or a patch produces."""

from cropkin.activities.models import Activity, ActivityType, QuantityUnit
from cropkin.activities.schemas import ActivityCreate
from cropkin.core import limits
from cropkin.core.errors import InvalidFieldError

WEIGHT_UNITS = {QuantityUnit.KILOGRAM, QuantityUnit.GRAM}
TYPES_REQUIRING_CROP = {ActivityType.SOWING, ActivityType.HARVEST}


def validate_activity(activity: Activity | ActivityCreate) -> None:
    is_harvest = activity.type is ActivityType.HARVEST
    if activity.crop is None and activity.type in TYPES_REQUIRING_CROP:
        raise InvalidFieldError("crop_required", f"a {activity.type} requires crop", field="crop")
    if is_harvest and activity.quantity is None:
        raise InvalidFieldError(
            "quantity_required", "a harvest requires quantity", field="quantity"
        )
    if is_harvest and activity.unit not in WEIGHT_UNITS:
        raise InvalidFieldError(
            "invalid_unit", f"a harvest requires unit kg or g, got {activity.unit}", field="unit"
        )
    if activity.quantity is not None and activity.unit is None:
        raise InvalidFieldError("invalid_unit", "quantity requires unit", field="unit")
    if (activity.lat is None) != (activity.lng is None):
        raise InvalidFieldError(
            "incomplete_coordinate", "lat and lng must be set together", field="lat"
        )
    if len(activity.photo_urls) > limits.MAX_PHOTOS:
        raise InvalidFieldError(
            "too_many_photos",
            f"an activity holds at most {limits.MAX_PHOTOS} photos",
            field="addedPhotoUrls",
        )
