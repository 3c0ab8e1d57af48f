import pytest

from tests.imports.factories import preview_file


@pytest.mark.parametrize(
    ("header", "field"),
    [
        ("N° planche", "plot"),
        ("Îlot", "plot"),
        ("Coût HT", "cost"),
        ("Produit commercial", "product"),
        ("Obs.", "note"),
        ("Rendement (t ha-1)", None),
        ("Rendement (kg.m⁻²)", None),
        ("Rendement kg m²", None),
        ("Main d’œuvre (€)", None),
    ],
)
async def test_guesses_the_field_of_a_header(grower, plot, header, field):
    result = await preview_file(grower, plot, f"Date;Culture;{header}\n25/06/2026;Ail;6")

    assert result["columns"][2]["field"] == field


@pytest.mark.parametrize(
    "headers",
    [
        "Sowing date;First harvest date",
        "Date planted;Harvested",
        "Date de semis;Début récolte",
        "Date de semis;Récolté le",
    ],
)
async def test_prefers_the_harvest_date_to_the_sowing_date(grower, plot, headers):
    result = await preview_file(grower, plot, f"crop;{headers};kg\nleek;15/10/2025;25/06/2026;4")

    assert result["totals"]["firstDate"] == "2026-06-25"


@pytest.mark.parametrize(
    ("headers", "first_cells", "second_cells"),
    [
        ("Poids;Total (kg)", "0,5;0,5", "0,5;1"),
        ("Quantité;Total (kg)", "0,5;0,5", "0,5;1"),
        ("Poids (g);Total (kg)", "500;0,5", "500;1"),
        ("Total (kg);Poids (kg)", "0,5;0,5", "1;0,5"),
        ("Nombre;Poids (kg);Total (kg)", "1;0,5;0,5", "3;0,5;1"),
    ],
)
async def test_ignores_a_running_total(grower, plot, headers, first_cells, second_cells):
    content = f"Date;Légume;{headers}\n25/06/2026;Ail;{first_cells}\n26/06/2026;Ail;{second_cells}"

    result = await preview_file(grower, plot, content, defaultUnit="kg")

    assert result["totals"]["harvestKg"] == 1


@pytest.mark.parametrize(
    ("headers", "cells"),
    [
        ("Nb caisses;Poids (kg);Poids total (kg)", "3;5;15"),
        ("Bottes;Poids (g);Total (kg)", "30;500;15"),
        ("Quantité;Unité;Total (kg)", "30;bottes;15"),
        ("Quantité;Poids total (kg)", "30;15"),
    ],
)
async def test_reads_the_total_weight_of_counted_items(grower, plot, headers, cells):
    result = await preview_file(grower, plot, f"Date;Légume;{headers}\n25/06/2026;Ail;{cells}")

    assert result["totals"]["harvestKg"] == 15
