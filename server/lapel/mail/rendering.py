"""Builds the MIME message of an outgoing mail."""

from email import policy
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from functools import lru_cache
from io import BytesIO

import qrcode

from lapel.clock import get_current_time
from lapel.mail.models import OutgoingMail
from lapel.mail.plain_text import convert_to_plain_text
from lapel.organization.models import Organization
from lapel.settings import Settings
from lapel.templating import template_environment

# At the default of 78 characters, a long List-Unsubscribe URL is folded into encoded words.
MESSAGE_POLICY = policy.SMTP.clone(max_line_length=998)
# PostgreSQL cannot store NUL, so no content contains it.
UNSUBSCRIBE_PLACEHOLDER = "\x00"

convert_shared_html = lru_cache(maxsize=4)(convert_to_plain_text)


def render_qr_code(value: str) -> bytes:
    buffer = BytesIO()
    qrcode.make(value, box_size=12).save(buffer)
    return buffer.getvalue()


def render_plain_text(mail: OutgoingMail, html: str) -> str:
    if not (mail.bulk_content and mail.unsubscribe_path):
        return convert_to_plain_text(html)
    # The copies of a bulk mail differ only in this path, and conversion is half of their cost.
    text = convert_shared_html(html.replace(mail.unsubscribe_path, UNSUBSCRIBE_PLACEHOLDER))
    return text.replace(UNSUBSCRIBE_PLACEHOLDER, mail.unsubscribe_path)


def render_body(mail: OutgoingMail, organization: Organization, public_url: str) -> EmailMessage:
    qr_codes_by_content_id: dict[str, bytes] = {}

    def attach_qr_code(value: str) -> str:
        content_id = f"qr-{len(qr_codes_by_content_id)}@{mail.id}"
        qr_codes_by_content_id[content_id] = render_qr_code(value)
        return f"cid:{content_id}"

    html = template_environment.get_template(f"mail/{mail.template_name}.html").render(
        mail.bulk_content.variables if mail.bulk_content else mail.variables,
        subject=mail.subject,
        organization=organization,
        public_url=public_url,
        unsubscribe_path=mail.unsubscribe_path,
        attach_qr_code=attach_qr_code,
    )
    message = EmailMessage()
    message.set_content(render_plain_text(mail, html), cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    _, html_part = message.iter_parts()
    for content_id, png in qr_codes_by_content_id.items():
        html_part.add_related(png, "image", "png", cid=f"<{content_id}>")
    return message


def render_message(
    mail: OutgoingMail, organization: Organization, settings: Settings
) -> EmailMessage:
    sender_domain = parseaddr(settings.mail_from)[1].rpartition("@")[2]
    message = render_body(mail, organization, settings.public_url)
    message.policy = MESSAGE_POLICY
    message["From"] = settings.mail_from
    message["To"] = mail.recipient
    # The email package decodes "=?...?=" in a header value, which could yield a line break.
    message["Subject"] = " ".join(mail.subject.split()).replace("=?", "= ?")
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    # Asks recipients' servers not to send out-of-office replies (RFC 3834).
    message["Auto-Submitted"] = "auto-generated"
    # The email package writes a non-ASCII address as encoded words, which RFC 2047 forbids.
    if organization.support_email and organization.support_email.isascii():
        message["Reply-To"] = organization.support_email
    if mail.unsubscribe_path:
        message["List-Unsubscribe"] = f"<{settings.public_url}{mail.unsubscribe_path}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return message
