import smtplib
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import unquote, urlsplit

TIMEOUT_SECONDS = 10
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}


@contextmanager
def open_smtp_connection(smtp_url: str) -> Iterator[smtplib.SMTP]:
    """Connect and log in. Credentials never leave the machine without verified TLS."""
    url = urlsplit(smtp_url)
    host = url.hostname or "localhost"
    connection: smtplib.SMTP
    if url.scheme == "smtps":
        connection = smtplib.SMTP_SSL(
            host, url.port or 465, timeout=TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
    else:
        connection = smtplib.SMTP(host, url.port or 25, timeout=TIMEOUT_SECONDS)

    with connection:
        connection.ehlo()
        is_remote_cleartext = url.scheme == "smtp" and host not in LOOPBACK_HOSTS
        if is_remote_cleartext and (url.username or connection.has_extn("starttls")):
            connection.starttls(context=ssl.create_default_context())
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        yield connection
