"""Time zones and currencies for the app's pickers. Hermes lacks `Intl.supportedValuesOf`."""

from functools import cache
from importlib.resources import files

from babel import Locale
from babel.numbers import get_territory_currencies

from lapel.formatting import LOCALE
from lapel.organization.schemas import RegionalOptions, SelectOption


def list_time_zone_options(locale: Locale) -> list[SelectOption]:
    # Unlike `available_timezones`, zone.tab names each zone's country and omits obsolete aliases.
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    options = [SelectOption(value="UTC", label="UTC", description="Coordinated Universal Time")]
    for country_code, _, zone_name, *_ in rows:
        city = zone_name.rpartition("/")[2].replace("_", " ")
        label = f"{city}, {locale.territories.get(country_code, country_code)}"
        options.append(SelectOption(value=zone_name, label=label, description=zone_name))
    return sorted(options, key=lambda option: option.label)


def list_currency_options(locale: Locale) -> list[SelectOption]:
    codes = {
        code
        for country in map(str, locale.territories)
        for code in get_territory_currencies(country)
    }
    return [
        SelectOption(value=code, label=code, description=locale.currencies.get(code, code))
        for code in sorted(codes)
    ]


@cache
def get_regional_options() -> RegionalOptions:
    locale = Locale.parse(LOCALE)
    return RegionalOptions(
        time_zones=list_time_zone_options(locale), currencies=list_currency_options(locale)
    )
