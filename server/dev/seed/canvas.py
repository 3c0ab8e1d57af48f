"""Shaded shapes for the seed's images. A point is a complex number: x + y * 1j."""

import math
from collections.abc import Callable, Iterable
from random import Random

from PIL import Image, ImageColor, ImageDraw

WIDTH, HEIGHT = 2000, 1500
SHADE_COUNT = 9
OUTLINE_STEP_COUNT = 20

# The dark and the light color of a surface.
Palette = tuple[str, str]
# Maps a position along a shape, from 0 to 1, to its relative width there.
WidthProfile = Callable[[float], float]


def interpolate_color(palette: Palette, fraction: float) -> tuple[int, ...]:
    dark, light = map(ImageColor.getrgb, palette)
    return tuple(
        round(start + (end - start) * fraction) for start, end in zip(dark, light, strict=True)
    )


def get_pointed_leaf_width(position: float) -> float:
    return math.pow(4 * position * (1 - position), 0.8)


def get_round_leaf_width(position: float) -> float:
    return 2 * position * math.sqrt(1 - position**2)


def get_root_width(position: float) -> float:
    return math.sqrt(min(1, position * 10)) * math.pow(1 - position, 0.55)


def get_stem_width(position: float) -> float:
    return min(1, 0.6 + position * 8, math.sqrt(3 * (1 - position)))


class Canvas:
    def __init__(self, random: Random) -> None:
        self.random = random
        self.image = Image.new("RGBA", (WIDTH, HEIGHT))
        self.draw = ImageDraw.Draw(self.image)

    def add_jitter(self, point: complex, distance: float) -> complex:
        return point + distance * complex(self.random.uniform(-1, 1), self.random.uniform(-1, 1))

    def draw_line(self, points: Iterable[complex], *, color: str, width: int) -> None:
        self.draw.line([(point.real, point.imag) for point in points], color, width, "curve")

    def draw_sphere(self, center: complex, *, radius: float, palette: Palette) -> None:
        step_count = math.ceil(radius / 3)
        for step in range(step_count):
            fraction = step / step_count
            point = center - (0.3 + 0.35j) * radius * fraction
            color = interpolate_color(palette, math.sqrt(fraction))
            self.draw.circle((point.real, point.imag), radius * (1 - fraction), color)

    def draw_tapered_shape(
        self,
        start: complex,
        vector: complex,
        *,
        width: float,
        palette: Palette,
        profile: WidthProfile = get_pointed_leaf_width,
        vein_color: str | None = None,
    ) -> None:
        """Draw a slightly curved leaf, root or stem from start to start + vector."""
        normal = vector / abs(vector) * 1j
        curvature = self.random.uniform(-0.12, 0.12) * abs(vector)
        positions = [
            (1 - math.cos(math.pi * step / OUTLINE_STEP_COUNT)) / 2
            for step in range(OUTLINE_STEP_COUNT + 1)
        ]
        axis = [
            start + vector * position + normal * curvature * position * (1 - position)
            for position in positions
        ]
        offsets = [normal * profile(position) * width / 2 for position in positions]
        edges = [*zip(axis, offsets, strict=True)]
        edges += [(point, -offset) for point, offset in reversed(edges)]
        for shade in range(SHADE_COUNT):
            fraction = shade / SHADE_COUNT
            outline = [point + offset * (1 - fraction**1.5) for point, offset in edges]
            self.draw.polygon(
                [(point.real, point.imag) for point in outline],
                interpolate_color(palette, fraction),
            )
        if vein_color:
            self.draw_line(axis[:-4], color=vein_color, width=max(2, round(width / 28)))
