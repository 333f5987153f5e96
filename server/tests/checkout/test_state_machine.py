"""Random sequences of requests, against the invariants of seats and money."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from dev.fake_gateway import APPROVED_TOKEN, DECLINED_TOKEN, TIMEOUT_TOKEN
from lapel.checkout.jobs import reconcile_payments, send_refunds
from lapel.checkout.staff_actions import cancel_tickets_as_staff
from lapel.clock import get_current_time
from lapel.payments.service import PaymentInProgressError
from lapel.registrations.jobs import release_expired_holds
from lapel.registrations.locking import lock_registration
from lapel.registrations.models import RegistrationStatus, TicketStatus
from tests.support import seat_invariants
from tests.support.checkout import (
    buy_tickets,
    create_refundable_ticket_type,
    post_payment,
    post_registration,
)
from tests.support.factories import create_user

SEED = 20270318
SETTINGS = hypothesis.settings(
    max_examples=10,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
USER_COUNT = 3
USER_INDEXES = strategies.integers(0, USER_COUNT - 1)
SEAT_INDEXES = strategies.sampled_from([0, -1])
PAYMENT_TOKENS = strategies.sampled_from([APPROVED_TOKEN, DECLINED_TOKEN, TIMEOUT_TOKEN])


async def refund_as_staff(context, staff_user, registration):
    with suppress(PaymentInProgressError):
        async with context.session_factory.begin() as db:
            await cancel_tickets_as_staff(db, staff_user, UUID(registration["id"]))


async def mark_checked_in(context, registration, seat_index):
    async with context.session_factory.begin() as db:
        row = await lock_registration(db, UUID(registration["id"]))
        if row.tickets[seat_index].status == TicketStatus.CONFIRMED:
            row.tickets[seat_index].status = TicketStatus.CHECKED_IN
            row.status = RegistrationStatus.CHECKED_IN


class SeatMachine(RuleBasedStateMachine):
    # Each order is the buyer's client and the registration as it was created.
    orders = Bundle("orders")

    def __init__(self, loop, context, db, time_machine, staff_user, clients_by_email):
        super().__init__()
        self.loop = loop
        self.context = context
        self.time_machine = time_machine
        self.staff_user = staff_user
        self.emails = list(clients_by_email)
        self.clients = list(clients_by_email.values())
        self.started_at = get_current_time()
        self.ticket_type = self.run_coroutine(create_refundable_ticket_type(db, capacity=3))

    def teardown(self):
        self.time_machine.move_to(self.started_at)

    def run_coroutine(self, coroutine):
        """Hypothesis is synchronous, so the machine has a thread and the app keeps its loop."""
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @initialize(target=orders)
    def buy_two_seats(self):
        client = self.clients[0]
        return client, self.run_coroutine(buy_tickets(client, self.ticket_type, quantity=2))

    @initialize(target=orders)
    def hold_one_seat(self):
        client = self.clients[1]
        return client, self.run_coroutine(post_registration(client, self.ticket_type)).json()

    @rule(target=orders, user_index=USER_INDEXES, quantity=strategies.integers(1, 2))
    def register_seats(self, user_index, quantity):
        client = self.clients[user_index]
        response = self.run_coroutine(
            post_registration(client, self.ticket_type, quantity=quantity)
        )
        return (client, response.json()) if response.is_success else multiple()

    @rule(order=orders, payment_token=PAYMENT_TOKENS)
    def pay_order(self, order, payment_token):
        self.run_coroutine(post_payment(*order, payment_token))

    @rule(order=orders)
    def cancel_hold(self, order):
        client, registration = order
        self.run_coroutine(client.delete(f"/registrations/{registration['id']}"))

    @rule(order=orders, seat_index=SEAT_INDEXES)
    def cancel_seat(self, order, seat_index):
        client, registration = order
        ticket = registration["tickets"][seat_index]
        self.run_coroutine(client.post(f"/tickets/{ticket['id']}/cancellation"))

    @rule(order=orders)
    def refund_order_as_staff(self, order):
        _, registration = order
        self.run_coroutine(refund_as_staff(self.context, self.staff_user, registration))

    @rule(order=orders, seat_index=SEAT_INDEXES, user_index=USER_INDEXES)
    def transfer_seat(self, order, seat_index, user_index):
        client, registration = order
        ticket = registration["tickets"][seat_index]
        body = {"name": "Ben Adeyemi", "email": self.emails[user_index]}
        self.run_coroutine(client.post(f"/tickets/{ticket['id']}/transfer", json=body))

    @rule(order=orders, seat_index=SEAT_INDEXES)
    def check_in_seat(self, order, seat_index):
        _, registration = order
        self.run_coroutine(mark_checked_in(self.context, registration, seat_index))

    @rule(user_index=USER_INDEXES, method=strategies.sampled_from(["PUT", "DELETE"]))
    def change_waitlist(self, user_index, method):
        url = f"/ticket-types/{self.ticket_type.id}/waitlist"
        self.run_coroutine(self.clients[user_index].request(method, url))

    @rule(duration=strategies.sampled_from([timedelta(minutes=16), timedelta(hours=25)]))
    def advance_clock(self, duration):
        self.time_machine.move_to(get_current_time() + duration)

    @rule(job=strategies.sampled_from([release_expired_holds, reconcile_payments, send_refunds]))
    def run_job(self, job):
        self.run_coroutine(job(self.context))

    @invariant()
    def assert_consistency(self):
        self.run_coroutine(
            seat_invariants.assert_invariants(self.context, self.ticket_type.event_id)
        )


async def test_seats_and_money_stay_consistent(
    context, db, time_machine, create_client, staff_user
):
    users = [await create_user(db) for _ in range(USER_COUNT)]
    clients_by_email = {user.email: await create_client(user) for user in users}
    loop = asyncio.get_running_loop()

    @hypothesis.seed(SEED)
    def create_machine():
        return SeatMachine(loop, context, db, time_machine, staff_user, clients_by_email)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
