"""Draws a slide deck as a PDF: a title, a bar chart and the takeaways."""

import textwrap
from functools import cache
from io import BytesIO
from pathlib import Path
from typing import Any

from PIL import Image, ImageDraw, ImageFont

import lapel

FONT_DIRECTORY = Path(lapel.__file__).parent / "static" / "fonts"
WIDTH, HEIGHT, MARGIN = 1600, 900, 110
CHART_BASELINE, CHART_HEIGHT = 690, 380
NAVY, LIGHT_NAVY, GOLD, GRAY, LIGHT_GRAY = "#24375C", "#33486F", "#F2C14E", "#586784", "#C5D0E6"


@cache
def load_font(size: int, weight: str = "Regular") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"PlusJakartaSans-{weight}.ttf", size)


def draw_title_slide(title: str, byline: str, event_title: str) -> Image.Image:
    slide = Image.new("RGB", (WIDTH, HEIGHT), NAVY)
    canvas = ImageDraw.Draw(slide)
    for radius in range(80, 900, 80):
        canvas.circle((WIDTH - 100, 60), radius, outline=LIGHT_NAVY, width=3)
    canvas.text((MARGIN, 110), event_title.upper(), GOLD, load_font(36, "Bold"))
    canvas.text((MARGIN, 300), textwrap.fill(title, 22), "white", load_font(112, "Bold"))
    canvas.rectangle((MARGIN, 660, MARGIN + 140, 670), GOLD)
    canvas.text((MARGIN, 710), byline, LIGHT_GRAY, load_font(48))
    return slide


def create_content_slide(heading: str, footer: str) -> tuple[Image.Image, ImageDraw.ImageDraw]:
    slide = Image.new("RGB", (WIDTH, HEIGHT), "white")
    canvas = ImageDraw.Draw(slide)
    canvas.rectangle((0, 92, 24, 162), GOLD)
    canvas.text((MARGIN, 84), heading, NAVY, load_font(64, "Bold"))
    canvas.text((MARGIN, 810), footer, GRAY, load_font(28))
    return slide, canvas


def draw_chart_slide(chart: dict[str, Any], footer: str) -> Image.Image:
    slide, canvas = create_content_slide(chart["heading"], footer)
    values: dict[str, float] = chart["values"]
    column_width = (WIDTH - 2 * MARGIN) / len(values)
    for index, (label, value) in enumerate(values.items()):
        center = MARGIN + column_width * (index + 0.5)
        top = CHART_BASELINE - CHART_HEIGHT * value / max(values.values())
        color = GOLD if index == len(values) - 1 else NAVY
        canvas.rounded_rectangle((center - 90, top, center + 90, CHART_BASELINE), 14, color)
        canvas.text(
            (center, top - 18), f"{value}{chart['unit']}", NAVY, load_font(46, "Bold"), "ms"
        )
        canvas.text((center, CHART_BASELINE + 56), label, GRAY, load_font(36), "ms")
    return slide


def draw_takeaway_slide(takeaways: list[str], footer: str) -> Image.Image:
    slide, canvas = create_content_slide("What to do next", footer)
    for number, takeaway in enumerate(takeaways, start=1):
        middle = 150 + number * 165
        canvas.circle((MARGIN + 48, middle), 48, GOLD)
        canvas.text((MARGIN + 48, middle), str(number), NAVY, load_font(48, "Bold"), "mm")
        canvas.text((MARGIN + 136, middle), takeaway, NAVY, load_font(52), "lm")
    return slide


def draw_deck(deck: dict[str, Any], *, title: str, byline: str, event_title: str) -> BytesIO:
    footer = f"{byline} · {event_title} · Illustrative figures"
    content_slides = [
        draw_chart_slide(deck["chart"], footer),
        draw_takeaway_slide(deck["takeaways"], footer),
    ]
    pdf = BytesIO()
    draw_title_slide(title, byline, event_title).save(
        pdf, "PDF", save_all=True, append_images=content_slides, resolution=120, quality=90
    )
    pdf.seek(0)
    return pdf
