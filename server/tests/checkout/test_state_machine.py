"""Random sequences of requests, against the invariants of seats and money."""

import asyncio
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
from lapel.clock import get_current_time
from lapel.registrations.jobs import release_expired_holds
from lapel.registrations.models import Ticket
from tests.support import seat_invariants
from tests.support.checkin import scan_ticket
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


async def scan_current_code(context, staff_client, ticket_id):
    async with context.session_factory() as db:
        ticket = await db.get_one(Ticket, UUID(ticket_id))
    await scan_ticket(staff_client, ticket)


class SeatMachine(RuleBasedStateMachine):
    # Each order is the buyer's client and the registration as it was created.
    orders = Bundle("orders")

    def __init__(self, loop, context, db, time_machine, staff_client, clients_by_email):
        super().__init__()
        self.loop = loop
        self.context = context
        self.time_machine = time_machine
        self.staff_client = staff_client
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
        url = f"/staff/registrations/{registration['id']}/cancellation"
        self.run_coroutine(self.staff_client.post(url, json={}))

    @rule(order=orders, seat_index=SEAT_INDEXES, user_index=USER_INDEXES)
    def transfer_seat(self, order, seat_index, user_index):
        client, registration = order
        ticket = registration["tickets"][seat_index]
        body = {"name": "Ben Adeyemi", "email": self.emails[user_index]}
        self.run_coroutine(client.post(f"/tickets/{ticket['id']}/transfer", json=body))

    @rule(order=orders, seat_index=SEAT_INDEXES)
    def check_in_seat(self, order, seat_index):
        _, registration = order
        ticket = registration["tickets"][seat_index]
        self.run_coroutine(scan_current_code(self.context, self.staff_client, ticket["id"]))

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
    context, db, time_machine, create_client, staff_client
):
    users = [await create_user(db) for _ in range(USER_COUNT)]
    clients_by_email = {user.email: await create_client(user) for user in users}
    loop = asyncio.get_running_loop()

    @hypothesis.seed(SEED)
    def create_machine():
        return SeatMachine(loop, context, db, time_machine, staff_client, clients_by_email)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
