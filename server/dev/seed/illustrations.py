"""Draws the seed's logo, portraits and event cover."""

from random import Random

from PIL import Image, ImageDraw, ImageOps

from dev.seed.slides import GOLD, LIGHT_NAVY, NAVY

SQUARE_SIZE = (1000, 1000)
COVER_WIDTH, COVER_HEIGHT = 1600, 900


def draw_logo() -> Image.Image:
    logo = Image.new("RGB", SQUARE_SIZE, "white")
    canvas = ImageDraw.Draw(logo)
    for index, color in enumerate([NAVY, NAVY, GOLD]):
        left = 245 + 185 * index
        canvas.rounded_rectangle((left, 530 - 140 * index, left + 140, 730), 30, color)
    return logo


def draw_portrait(
    *, background: str, jacket: str, skin: str, hair: str, hair_length: int
) -> Image.Image:
    """`hair_length` is in pixels, and the other parameters are colors."""
    portrait = Image.new("RGB", SQUARE_SIZE, background)
    canvas = ImageDraw.Draw(portrait)
    canvas.rounded_rectangle((305, 170, 695, 170 + hair_length), 170, hair)
    canvas.ellipse((130, 710, 870, 1350), jacket)
    canvas.polygon([(400, 718), (600, 718), (500, 960)], "white")
    canvas.rounded_rectangle((435, 560, 565, 790), 65, skin)
    canvas.ellipse((335, 240, 665, 650), skin)
    canvas.chord((325, 200, 675, 560), 175, 335, hair)
    return portrait


def draw_skyline() -> Image.Image:
    gradient = Image.linear_gradient("L").resize((COVER_WIDTH, COVER_HEIGHT))
    cover = ImageOps.colorize(gradient, "#3B4A8C", "#FFE2A8", mid="#E8907A")
    canvas = ImageDraw.Draw(cover)
    random = Random(4)
    for color, min_top in [(LIGHT_NAVY, 330), (NAVY, 520)]:
        for left in range(-random.randrange(90), COVER_WIDTH, 150):
            top = min_top + random.randrange(240)
            canvas.rectangle((left, top, left + 130, COVER_HEIGHT), color)
            for _ in range(24):
                x, y = left + 16 + 28 * random.randrange(4), top + 24 + 40 * random.randrange(14)
                canvas.rectangle((x, y, x + 12, y + 18), GOLD)
    return cover
