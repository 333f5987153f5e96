"""The Jinja environment of mails and pages."""

import re
from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined
from markupsafe import Markup

from lapel.formatting import format_date, format_instant

URL_PATTERN = re.compile(r'\b((?:https?://|www\.)[^\s<>"]*[\w/])')


def link_urls(text: str) -> Markup:
    """Escape `text`, and make its URLs links. Jinja's `urlize` takes quadratic time."""
    parts = URL_PATTERN.split(text)
    for index in range(1, len(parts), 2):
        label = parts[index]
        url = f"https://{label}" if label.startswith("www.") else label
        parts[index] = Markup('<a href="{}">{}</a>').format(url, label)
    return Markup().join(parts)


template_environment = Environment(
    loader=PackageLoader("lapel"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
template_environment.globals.update(
    format_date=format_date, format_instant=format_instant, ZoneInfo=ZoneInfo
)
template_environment.filters.update(link_urls=link_urls)
