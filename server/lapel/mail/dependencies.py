from fastapi import BackgroundTasks, Depends

from lapel.http.dependencies import Context
from lapel.mail.jobs import send_due_mail
from lapel.mail.models import MailPriority


async def schedule_urgent_mail(context: Context, background_tasks: BackgroundTasks) -> None:
    background_tasks.add_task(send_due_mail, context, MailPriority.URGENT)


# Sends a route's urgent mail right after its response, even while the mail job sends a newsletter.
SEND_URGENT_MAIL = Depends(schedule_urgent_mail)
