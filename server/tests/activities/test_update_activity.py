async def test_editing_the_note_keeps_the_quantity_as_entered(grower, plot):
    activity = await grower.create_activity(plot, quantity=750, unit="g")

    updated = await grower.patch_json(f"/activities/{activity['id']}", {"note": "Ripe"})

    assert (updated["quantity"], updated["unit"], updated["note"]) == (750, "g", "Ripe")


async def test_editing_the_note_keeps_the_cost_lines(grower, plot):
    costs = [{"label": "Crates", "amountEur": 12.5}]
    activity = await grower.create_activity(plot, costs=costs)

    updated = await grower.patch_json(f"/activities/{activity['id']}", {"note": "Ripe"})

    assert updated["costs"] == costs


async def test_photos_added_by_two_patches_are_both_kept(grower, plot):
    path = f"/activities/{(await grower.create_activity(plot))['id']}"
    first_url, second_url = await grower.upload_photo(), await grower.upload_photo()

    await grower.patch_json(path, {"addedPhotoUrls": [first_url]})
    updated = await grower.patch_json(path, {"addedPhotoUrls": [second_url]})

    assert updated["photoUrls"] == [first_url, second_url]


async def test_clearing_the_quantity_of_a_harvest_is_refused(grower, plot):
    activity = await grower.create_activity(plot)

    response = await grower.patch(f"/activities/{activity['id']}", json={"quantity": None})

    assert (response.status_code, response.json()["code"]) == (422, "quantity_required")
