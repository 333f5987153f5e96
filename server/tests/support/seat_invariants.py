"""What must hold for an event's seats and money after any sequence of requests."""

from sqlalchemy import text

SELECT_SEAT_COUNTS = text("""
    SELECT sold, capacity,
        (SELECT count(*) FROM tickets JOIN registrations ON registrations.id = registration_id
         WHERE ticket_type_id = ticket_types.id AND tickets.status <> 'cancelled') AS ticket_count,
        count(offer_expires_at) AS offer_count,
        count(user_id) - count(offer_expires_at) AS waiting_count
    FROM ticket_types LEFT JOIN waitlist_entries ON ticket_type_id = ticket_types.id
    WHERE event_id = :event_id
    GROUP BY ticket_types.id
""")
SELECT_BALANCES = text("""
    SELECT
        coalesce(payments.amount_cents, 0) AS paid_cents,
        (SELECT coalesce(sum(amount_cents), 0) FROM refunds
         WHERE payment_id = payments.id) AS refunded_cents,
        (SELECT count(*) * total_cents / quantity FROM tickets
         WHERE registration_id = registrations.id
            AND tickets.status IN ('confirmed', 'checked_in')) AS seat_cents
    FROM registrations
    LEFT JOIN payments ON purchase_id = registrations.id AND payments.status = 'succeeded'
    WHERE event_id = :event_id
""")
SELECT_PAYMENTS = text("""
    SELECT payments.id, payments.status
    FROM payments JOIN registrations ON registrations.id = purchase_id
    WHERE event_id = :event_id AND payments.status <> 'pending'
""")


async def assert_sold_matches_seats(db, event_id):
    for row in await db.execute(SELECT_SEAT_COUNTS, {"event_id": event_id}):
        assert row.sold == row.ticket_count + row.offer_count <= row.capacity
        assert row.waiting_count == 0 or row.sold == row.capacity


async def assert_payments_match_seats_or_refunds(db, event_id):
    for row in await db.execute(SELECT_BALANCES, {"event_id": event_id}):
        assert row.paid_cents == row.seat_cents + row.refunded_cents


async def assert_payments_match_gateway(db, gateway, event_id):
    for row in await db.execute(SELECT_PAYMENTS, {"event_id": event_id}):
        assert row.status == await gateway.get_payment_status(str(row.id))


async def assert_invariants(context, event_id):
    async with context.session_factory() as db:
        await assert_sold_matches_seats(db, event_id)
        await assert_payments_match_seats_or_refunds(db, event_id)
        await assert_payments_match_gateway(db, context.payment_gateway, event_id)
