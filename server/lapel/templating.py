"""The Jinja environment of mails and pages."""

from zoneinfo import ZoneInfo

from jinja2 import Environment, PackageLoader, StrictUndefined

from lapel.formatting import format_date, format_instant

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
