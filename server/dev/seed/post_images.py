"""The images of the community's posts."""

import math
from cmath import rect

from dev.seed.canvas import HEIGHT, WIDTH, Canvas, Palette, get_round_leaf_width, get_stem_width
from dev.seed.images import FOLIAGE_PALETTE, draw_bowl, draw_rosette, generate_spiral


def get_berry_width(position: float) -> float:
    return 2.05 * math.pow(position, 0.42) * math.pow(1 - position, 0.68)


def get_rib_width(position: float) -> float:
    return 1.45 * position * math.sqrt(1 - position**7)


def draw_strawberries(canvas: Canvas) -> None:
    draw_bowl(canvas)
    for center in [*generate_spiral(23, spacing=106), 190 + 260j, 1790 + 1200j, 1870 + 900j]:
        axis = rect(canvas.random.uniform(215, 255), canvas.random.uniform(0, math.tau))
        calyx = center - axis / 2
        canvas.draw_tapered_shape(
            calyx, axis, width=205, palette=("#8a0c18", "#f4403a"), profile=get_berry_width
        )
        for row in range(2, 9):
            for column in range(-3 + row % 2, 4, 2):
                offset = complex(row / 10, column * get_berry_width(row / 10) / 9)
                canvas.draw_tapered_shape(
                    calyx + axis * offset, axis / 17, width=7, palette=("#d9a03c", "#ffe79a")
                )
        for index in range(7):
            sepal = axis * rect(0.33, math.tau * index / 7)
            canvas.draw_tapered_shape(calyx + axis / 25, sepal, width=34, palette=FOLIAGE_PALETTE)


def draw_radishes(canvas: Canvas) -> None:
    tie = 1010 + 740j
    for offset in (-4, 4, -3, 3, -2, 2, -1, 1, 0):
        direction = rect(1, -0.3 + offset * 0.19)
        canvas.draw_line([tie, tie + direction * 260], color="#9cc465", width=14)
        canvas.draw_tapered_shape(
            tie + direction * 170,
            direction * canvas.random.uniform(520, 700),
            width=270,
            palette=FOLIAGE_PALETTE,
            profile=get_round_leaf_width,
            vein_color="#b5d98a",
        )
    for distance, offsets in [(610, range(-5, 6, 2)), (420, range(-4, 5, 2))]:
        for offset in offsets:
            direction = rect(1, 2.75 + offset * 92 / distance)
            center = canvas.add_jitter(tie + direction * distance, 14)
            for spread in (-14j, 14j):
                canvas.draw_line([tie, center + direction * spread], color="#9cc465", width=12)
            canvas.draw_tapered_shape(
                center, direction * 250, width=18, palette=("#e3b5b5", "#fff6ee")
            )
            canvas.draw_tapered_shape(
                center, direction * 135, width=105, palette=("#e58aa0", "#fff6ee")
            )
            canvas.draw_sphere(center, radius=92, palette=("#8e0c35", "#f8557c"))
    for shift in (-12, 0, 12):
        canvas.draw_line([tie + shift - 18 - 40j, tie + shift + 18 + 40j], color="#efdcae", width=9)


def draw_squash(canvas: Canvas, center: complex, *, radius: float, palette: Palette) -> None:
    canvas.draw_sphere(center, radius=radius * 0.96, palette=palette)
    for index in range(14):
        rib = rect(radius, radius + math.tau * index / 14)
        canvas.draw_tapered_shape(
            center, rib, width=radius * 0.42, palette=palette, profile=get_rib_width
        )
    stem_palette = ("#4a4020", "#b3a066")
    canvas.draw_sphere(center, radius=radius / 7, palette=stem_palette)
    stem = rect(radius / 3, radius)
    canvas.draw_tapered_shape(
        center, stem, width=radius / 6, palette=stem_palette, profile=get_stem_width
    )


def draw_squashes(canvas: Canvas) -> None:
    draw_squash(canvas, 1370 + 480j, radius=380, palette=("#3f5f55", "#a9c4ac"))
    draw_squash(canvas, 590 + 720j, radius=470, palette=("#a53a08", "#fb9230"))
    draw_squash(canvas, 1240 + 1130j, radius=270, palette=("#bfa066", "#fff3cf"))
    draw_squash(canvas, 1720 + 1040j, radius=205, palette=("#9c2508", "#f66a28"))


def draw_raised_bed(canvas: Canvas) -> None:
    random = canvas.random
    canvas.draw.rectangle((70, 70, WIDTH - 70, HEIGHT - 70), "#3a281c")
    for _ in range(3_500):
        center = complex(random.uniform(86, WIDTH - 86), random.uniform(86, HEIGHT - 86))
        canvas.draw_sphere(center, radius=random.uniform(4, 15), palette=("#2a1c13", "#6b4c35"))
    for _ in range(700):
        start = complex(random.uniform(150, WIDTH - 150), random.uniform(150, HEIGHT - 150))
        end = start + rect(random.uniform(50, 120), random.uniform(0, math.tau))
        canvas.draw_line([start, end], color=random.choice(["#b8964e", "#dcc07a"]), width=5)

    green_layers = [("#2f6d22", "#74b844"), ("#62a234", "#c2e57c")]
    red_layers = [("#4d1b26", "#a04a52"), ("#66302e", "#b9a35c")]
    for row, palettes in enumerate([green_layers, red_layers, green_layers]):
        for column in range(4):
            center = canvas.add_jitter(complex(340 + column * 440, 320 + row * 430), 16)
            for layer in range(4):
                radius = 205 - layer * 46
                draw_rosette(
                    canvas,
                    center,
                    radius=radius,
                    leaf_count=9 - layer,
                    leaf_width=radius * 0.7,
                    palette=palettes[layer // 2],
                )
