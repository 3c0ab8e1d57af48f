"""Top-down images of produce on a wooden table."""

import math
from cmath import rect
from collections.abc import Callable, Iterator
from random import Random

from PIL import Image, ImageFilter

from dev.seed.canvas import (
    HEIGHT,
    WIDTH,
    Canvas,
    Palette,
    get_root_width,
    get_round_leaf_width,
    get_stem_width,
    interpolate_color,
)

DrawFunction = Callable[[Canvas], None]

CENTER = complex(WIDTH, HEIGHT) / 2
GOLDEN_ANGLE = math.pi * (3 - math.sqrt(5))
PLANK_HEIGHT = 300
WOOD_PALETTE = ("#a97c4f", "#dcb88a")
FOLIAGE_PALETTE = ("#24561f", "#62a83f")


def generate_spiral(count: int, *, spacing: float) -> Iterator[complex]:
    """Yield evenly packed points around CENTER, from the outside in."""
    for index in reversed(range(count)):
        yield CENTER + rect(spacing * math.sqrt(index + 0.4), index * GOLDEN_ANGLE)


def draw_table(canvas: Canvas) -> None:
    random = canvas.random
    for top in range(0, HEIGHT, PLANK_HEIGHT):
        tone = random.uniform(0.4, 0.8)
        canvas.draw.rectangle(
            (0, top, WIDTH, top + PLANK_HEIGHT), interpolate_color(WOOD_PALETTE, tone)
        )
        for _ in range(70):
            x, y = random.uniform(-400, WIDTH), top + random.uniform(8, PLANK_HEIGHT - 8)
            end = (x + random.uniform(300, 900), y + random.uniform(-6, 6))
            color = interpolate_color(WOOD_PALETTE, tone + random.uniform(-0.2, 0.2))
            canvas.draw.line([(x, y), end], color, random.randint(2, 6))
        canvas.draw_line([top * 1j, WIDTH + top * 1j], color="#6f4e30", width=8)


def draw_bowl(canvas: Canvas) -> None:
    canvas.draw.circle((CENTER.real, CENTER.imag), 690, "#2f5573")
    canvas.draw.circle((CENTER.real, CENTER.imag), 674, "#fbf8f0")
    canvas.draw_sphere(CENTER, radius=625, palette=("#cfc8b6", "#fbf8f0"))


def draw_rosette(
    canvas: Canvas,
    center: complex,
    *,
    radius: float,
    leaf_count: int,
    leaf_width: float,
    palette: Palette,
) -> None:
    first_angle = canvas.random.uniform(0, math.tau)
    for index in range(leaf_count):
        vector = rect(radius, first_angle + math.tau * index / leaf_count)
        canvas.draw_tapered_shape(
            center,
            canvas.add_jitter(vector, radius / 10),
            width=leaf_width,
            palette=palette,
            profile=get_round_leaf_width,
            vein_color="#bfe08e",
        )


def draw_tomatoes(canvas: Canvas) -> None:
    draw_bowl(canvas)
    palettes = [("#8f1410", "#f8583a"), ("#9c1a10", "#fb6a3c"), ("#c2610c", "#ffc445")]
    for center in [*generate_spiral(14, spacing=135), 190 + 1230j, 1830 + 270j]:
        radius = canvas.random.uniform(118, 140)
        [palette] = canvas.random.choices(palettes, weights=[3, 3, 1])
        canvas.draw_sphere(center, radius=radius, palette=palette)
        canvas.draw_tapered_shape(
            center - (0.68 + 0.2j) * radius,
            (0.42 - 0.45j) * radius,
            width=20,
            palette=(palette[1], "#ffe9dc"),
        )
        stem = canvas.add_jitter(center, 22)
        for index in range(5):
            sepal = canvas.add_jitter(rect(62, radius + math.tau * index / 5), 10)
            canvas.draw_tapered_shape(stem, sepal, width=20, palette=FOLIAGE_PALETTE)
        canvas.draw_sphere(stem, radius=13, palette=FOLIAGE_PALETTE)


def draw_carrots(canvas: Canvas) -> None:
    for offset in (-3, 3, -2, 2, -1, 1, 0):
        direction = rect(1, 2.7 + offset * 0.13)
        crown = canvas.add_jitter(1130 + 590j + direction * offset * 88j, 22)
        for _ in range(3):
            stalk = canvas.add_jitter(1800 + 300j, 260) - crown
            canvas.draw_line([crown, crown + stalk], color="#6fa844", width=11)
            for step in range(9, 21):
                leaflet = stalk / abs(stalk) * rect(170 - step * 4, 0.7 * (-1) ** step)
                canvas.draw_tapered_shape(
                    crown + stalk * step / 20, leaflet, width=30, palette=FOLIAGE_PALETTE
                )
        root = direction * canvas.random.uniform(780, 950)
        canvas.draw_tapered_shape(
            crown, root, width=140, palette=("#b9480b", "#ff9d3b"), profile=get_root_width
        )
        for step in range(1, 8):
            ridge = canvas.add_jitter(crown + root * step / 10, 12)
            canvas.draw_line(
                [ridge - direction * 18j, ridge + direction * 18j], color="#d9701f", width=4
            )


def draw_leeks(canvas: Canvas) -> None:
    for offset in (-2, 2, -1, 1, 0):
        direction = rect(1, -0.42 + offset * 0.07)
        base = canvas.add_jitter(340 + 1050j + direction * offset * 128j, 22)
        for _ in range(22):
            canvas.draw_tapered_shape(
                base + direction * 20,
                canvas.add_jitter(direction * -125, 58),
                width=8,
                palette=("#d9cba4", "#fbf4dc"),
            )
        for angle in (-0.24, 0.24, -0.12, 0.12, 0):
            leaf = direction * rect(canvas.random.uniform(900, 1080), angle)
            canvas.draw_tapered_shape(
                base + direction * 560,
                leaf,
                width=112,
                palette=("#1c4a36", "#5a9a68"),
                vein_color="#86b987",
            )
        canvas.draw_tapered_shape(
            base + direction * 280, direction * 760, width=122, palette=("#6c9c48", "#cde596")
        )
        canvas.draw_tapered_shape(
            base + direction * 150, direction * 660, width=122, palette=("#b5c78c", "#f1f7d4")
        )
        canvas.draw_tapered_shape(
            base, direction * 640, width=126, palette=("#c9c9a8", "#fffef4"), profile=get_stem_width
        )


def draw_lettuces(canvas: Canvas) -> None:
    green_layers = [("#2f6d22", "#74b844"), ("#4a8c2a", "#9bd257"), ("#79b23c", "#d3ec8b")]
    red_layers = [("#4d1b26", "#93454a"), ("#66302e", "#a8794c"), ("#6f9638", "#cfe486")]
    for center, palettes in [(1400 + 590j, red_layers), (660 + 860j, green_layers)]:
        for layer in range(6):
            radius = 520 - layer * 82
            draw_rosette(
                canvas,
                center,
                radius=radius,
                leaf_count=10 - layer,
                leaf_width=radius * 0.72,
                palette=palettes[layer // 2],
            )


def draw_lambs_lettuce(canvas: Canvas) -> None:
    draw_bowl(canvas)
    for center in [*generate_spiral(19, spacing=108), 170 + 290j, 1820 + 1220j]:
        draw_rosette(
            canvas, center, radius=165, leaf_count=6, leaf_width=88, palette=("#173f1b", "#428f38")
        )
        draw_rosette(
            canvas, center, radius=95, leaf_count=4, leaf_width=58, palette=("#2f7228", "#86c653")
        )


def draw_seedlings(canvas: Canvas) -> None:
    canvas.draw.rounded_rectangle((160, 180, 1840, 1320), 44, "#2b2f31")
    for column in range(6):
        for row in range(4):
            x, y = 325 + column * 270, 345 + row * 270
            canvas.draw.rounded_rectangle(
                (x - 122, y - 122, x + 122, y + 122), 30, "#35241a", "#4a5053", 6
            )
            for _ in range(70):
                canvas.draw_sphere(
                    canvas.add_jitter(complex(x, y), 100),
                    radius=canvas.random.uniform(4, 13),
                    palette=("#271a12", "#6b4c35"),
                )
            center = canvas.add_jitter(complex(x, y), 16)
            radius = canvas.random.uniform(85, 130)
            draw_rosette(
                canvas,
                center,
                radius=radius,
                leaf_count=3,
                leaf_width=radius * 0.66,
                palette=("#3f8a2b", "#93d455"),
            )
            draw_rosette(
                canvas,
                center,
                radius=radius / 2,
                leaf_count=2,
                leaf_width=radius / 3,
                palette=("#6bb23c", "#c5ec80"),
            )


DRAW_FUNCTIONS_BY_CROP: dict[str, DrawFunction] = {
    "tomato": draw_tomatoes,
    "carrot": draw_carrots,
    "lettuce": draw_lettuces,
    "leek": draw_leeks,
    "lambs_lettuce": draw_lambs_lettuce,
}


def render_image(draw_function: DrawFunction) -> Image.Image:
    table, subject = Canvas(Random(0)), Canvas(Random(draw_function.__name__))
    draw_table(table)
    draw_function(subject)
    # Pillow draws without antialiasing, which halving the size supplies.
    image, foreground = table.image.convert("RGB").reduce(2), subject.image.reduce(2)
    shadow_mask = foreground.getchannel("A").filter(ImageFilter.GaussianBlur(11))
    image.paste("#2a1808", (8, 12), shadow_mask.point(lambda alpha: alpha * 0.6))
    image.paste(foreground, mask=foreground)
    return image
