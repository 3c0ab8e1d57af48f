"""Other clients rely on these names, including those that the app does not read."""

import pytest

FIELD_NAMES_BY_SCHEMA = {
    "UserResponse": "id displayName skillLevel regionCode cropTypes homeLat homeLng isModerator"
    " pushToken createdAt deletionRequestedAt",
    "PlotResponse": "id ownerId name kind areaM2 polygon centroid crops archived",
    "ActivityResponse": "id ownerId plotId crop type at quantity unit laborMin costs product"
    " salePricePerKgEur note photoUrls shared lat lng",
    "TaskResponse": "id ownerId plotId title dueDate estMin status",
    "BaselineResponse": "ownerId crop conventionalCostPerKgEur conventionalWaterLPerM2",
    "PostResponse": "id authorId groupIds text photoUrls activityId likeCount commentCount status"
    " createdAt",
    "CommentResponse": "id postId authorId text createdAt",
    "GroupResponse": "id kind key name memberCount",
    "PlaceResponse": "id kind name lat lng addedBy openingNote",
    "BadgeResponse": "id code title rule earnedAt",
    "ChallengeResponse": "id title metric target skillLevel cropTypes start end",
    "ChallengeProgress": "userId challengeId value completed",
    "LeaderboardRow": "boardKey userId score rank",
    "WeatherResponse": "plotId fetchedAt hours",
    "ForecastHour": "time tempC precipMm symbol",
}


@pytest.mark.parametrize("schema_name", FIELD_NAMES_BY_SCHEMA)
def test_response_has_every_field_of_the_data_model(app, schema_name):
    properties = app.openapi()["components"]["schemas"][schema_name]["properties"]

    assert set(FIELD_NAMES_BY_SCHEMA[schema_name].split()) - set(properties) == set()
