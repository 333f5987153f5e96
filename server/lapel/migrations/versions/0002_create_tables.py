"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "bulk_mail_contents",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("variables", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bulk_mail_contents")),
    )
    op.create_table(
        "email_challenges",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "sign_in",
                "password_reset",
                "verification",
                "invitation",
                "email_change",
                "identity_confirmation",
                name="challengepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_challenges")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_email_challenges_token_hash")),
    )
    op.create_index(op.f("ix_email_challenges_email"), "email_challenges", ["email"], unique=False)
    op.create_table(
        "file_deletions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("relative_path", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_file_deletions")),
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_uploader_id"), "images", ["uploader_id"], unique=False)
    op.create_table(
        "member_number_counter",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_number", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_number_counter")),
    )
    op.create_table(
        "membership_tiers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership_tiers")),
        sa.UniqueConstraint("name", name=op.f("uq_membership_tiers_name")),
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("newsletter", "announcement", name="postkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "audience",
            sa.Enum("everyone", "members", name="postaudience", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), server_default="", nullable=False),
        sa.Column("cover_image_id", sa.Uuid(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("needs_notification", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("sends_mail", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("mail_recipient_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["cover_image_id"],
            ["images.id"],
            name=op.f("fk_posts_cover_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint("client_id", name=op.f("uq_posts_client_id")),
    )
    op.create_index(op.f("ix_posts_cover_image_id"), "posts", ["cover_image_id"], unique=False)
    op.create_index(op.f("ix_posts_published_at_id"), "posts", ["published_at", "id"], unique=False)
    op.create_index(
        "ix_posts_undelivered",
        "posts",
        ["published_at"],
        unique=False,
        postgresql_where=sa.text(
            "(needs_notification OR (sends_mail AND mail_recipient_count IS NULL))"
        ),
    )
    op.create_table(
        "push_claims",
        sa.Column("push_id", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("push_id", name=op.f("pk_push_claims")),
    )
    op.create_table(
        "benefits",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("tier_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "star",
                "ticket",
                "discount",
                "building",
                "people",
                "education",
                "publication",
                "career",
                name="benefiticon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["tier_id"],
            ["membership_tiers.id"],
            name=op.f("fk_benefits_tier_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_benefits")),
    )
    op.create_index(op.f("ix_benefits_tier_id"), "benefits", ["tier_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("venue_name", sa.Text(), nullable=False),
        sa.Column("venue_address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("cover_image_id", sa.Uuid(), nullable=True),
        sa.Column("published", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("allows_invoice", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("change_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refund_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_search_vector(title, description, venue_name, join_words(tags))", persisted=True
            ),
            nullable=False,
        ),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_events_ends_after_start")),
        sa.ForeignKeyConstraint(
            ["cover_image_id"],
            ["images.id"],
            name=op.f("fk_events_cover_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_cover_image_id"), "events", ["cover_image_id"], unique=False)
    op.create_index(op.f("ix_events_ends_at"), "events", ["ends_at"], unique=False)
    op.create_index(op.f("ix_events_starts_at_id"), "events", ["starts_at", "id"], unique=False)
    op.create_table(
        "organization",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), server_default="Lapel", nullable=False),
        sa.Column("logo_image_id", sa.Uuid(), nullable=True),
        sa.Column("timezone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("currency", sa.Text(), server_default="USD", nullable=False),
        sa.Column("support_email", sa.Text(), nullable=True),
        sa.Column("terms_url", sa.Text(), nullable=True),
        sa.Column("privacy_url", sa.Text(), nullable=True),
        sa.Column("payment_instructions", sa.Text(), nullable=True),
        sa.Column(
            "interest_tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("is_checklist_dismissed", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_organization_single_row")),
        sa.ForeignKeyConstraint(
            ["logo_image_id"],
            ["images.id"],
            name=op.f("fk_organization_logo_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organization")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("template_name", sa.Text(), nullable=False),
        sa.Column("variables", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("unsubscribe_path", sa.Text(), nullable=True),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("bulk_content_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["bulk_content_id"],
            ["bulk_mail_contents.id"],
            name=op.f("fk_outgoing_mail_bulk_content_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        op.f("ix_outgoing_mail_bulk_content_id"), "outgoing_mail", ["bulk_content_id"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_mail_expires_at"), "outgoing_mail", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_outgoing_mail_priority_next_attempt_at"),
        "outgoing_mail",
        ["priority", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "pending_attachments",
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["images.id"],
            name=op.f("fk_pending_attachments_image_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("image_id", name=op.f("pk_pending_attachments")),
    )
    op.create_table(
        "post_images",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_post_images_image_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_images_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "image_id", name=op.f("pk_post_images")),
    )
    op.create_index(op.f("ix_post_images_image_id"), "post_images", ["image_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("is_email_verified", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_image_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("company", sa.Text(), nullable=True),
        sa.Column("bio", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("interests", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("directory_visible", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("shares_contact_details", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("has_staff_role", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_claimed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("needs_profile_setup", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("withheld_sharing", postgresql.JSONB(none_as_null=True), nullable=True),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "muted_categories", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "card_token",
            sa.Text(),
            server_default=sa.text("replace(gen_random_uuid()::text, '-', '')"),
            nullable=False,
        ),
        sa.Column(
            "unsubscribe_token",
            sa.Text(),
            server_default=sa.text("replace(gen_random_uuid()::text, '-', '')"),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "sort_name",
            sa.Text(collation="C"),
            sa.Computed("normalize_search_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_search_vector(name, company, join_words(interests))", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "staff_search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_search_vector(name, company, email)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["photo_image_id"],
            ["images.id"],
            name=op.f("fk_users_photo_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("card_token", name=op.f("uq_users_card_token")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("unsubscribe_token", name=op.f("uq_users_unsubscribe_token")),
    )
    op.create_index(
        "ix_users_directory_order",
        "users",
        ["sort_name", "id"],
        unique=False,
        postgresql_where="directory_visible",
    )
    op.create_index(
        "ix_users_directory_search",
        "users",
        [
            sa.literal_column("expand_prefixes(search_vector)"),
            sa.literal_column(
                "expand_prefixes(ts_delete(search_vector, split_part(sort_name, ' ', 1)))"
            ),
            "interests",
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_where="directory_visible",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_users_has_staff_role"),
        "users",
        ["has_staff_role"],
        unique=False,
        postgresql_where=sa.text("has_staff_role"),
    )
    op.create_index(op.f("ix_users_photo_image_id"), "users", ["photo_image_id"], unique=False)
    op.create_index(
        op.f("ix_users_search_vector"),
        "users",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_users_sort_name_id"), "users", ["sort_name", "id"], unique=False)
    op.create_index(
        op.f("ix_users_staff_search_vector"),
        "users",
        ["staff_search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_users_suspended_at"),
        "users",
        ["suspended_at"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_users_deleted_at"),
        "users",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "agenda_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), server_default="", nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("room", sa.Text(), server_default="", nullable=False),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_agenda_sessions_event_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agenda_sessions")),
        sa.UniqueConstraint(
            "event_id", "import_key", name=op.f("uq_agenda_sessions_event_id_import_key")
        ),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "money",
                "membership",
                "role",
                "moderation",
                "event",
                name="auditcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["subject_user_id"], ["users.id"], name=op.f("fk_audit_entries_subject_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_subject_user_id"), "audit_entries", ["subject_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "last_used_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("link_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "connections",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("contact_user_id", sa.Uuid(), nullable=False),
        sa.Column("has_card", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("notes", sa.Text(), server_default="", nullable=False),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("met_at_event_id", sa.Uuid(), nullable=True),
        sa.Column("follow_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_search_vector(notes, join_words(tags))", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint(
            "owner_id <> contact_user_id", name=op.f("ck_connections_distinct_users")
        ),
        sa.ForeignKeyConstraint(
            ["contact_user_id"], ["users.id"], name=op.f("fk_connections_contact_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["met_at_event_id"],
            ["events.id"],
            name=op.f("fk_connections_met_at_event_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_connections_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_connections")),
        sa.UniqueConstraint(
            "owner_id", "contact_user_id", name=op.f("uq_connections_owner_id_contact_user_id")
        ),
    )
    op.create_index(
        op.f("ix_connections_met_at_event_id"), "connections", ["met_at_event_id"], unique=False
    )
    op.create_index(
        op.f("ix_connections_contact_user_id"), "connections", ["contact_user_id"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "direct",
                "group",
                "event_room",
                name="conversationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("direct_key", sa.Text(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("updated_sequence_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "last_message_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_search_vector(name)", persisted=True),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(type = 'direct') = (direct_key IS NOT NULL)",
            name=op.f("ck_conversations_direct_has_key"),
        ),
        sa.CheckConstraint(
            "(type = 'event_room') = (event_id IS NOT NULL)",
            name=op.f("ck_conversations_room_has_event"),
        ),
        sa.CheckConstraint(
            "(type = 'group') = (name IS NOT NULL)", name=op.f("ck_conversations_group_has_name")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_conversations_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_conversations_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("direct_key", name=op.f("uq_conversations_direct_key")),
        sa.UniqueConstraint("event_id", name=op.f("uq_conversations_event_id")),
    )
    op.create_table(
        "membership_terms",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tier_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("invoice_reference", sa.Text(), nullable=True),
        sa.Column("invoiced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["tier_id"], ["membership_tiers.id"], name=op.f("fk_membership_terms_tier_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_membership_terms_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_membership_terms")),
        sa.UniqueConstraint(
            "invoice_reference", name=op.f("uq_membership_terms_invoice_reference")
        ),
    )
    op.create_index(
        op.f("ix_membership_terms_tier_id"), "membership_terms", ["tier_id"], unique=False
    )
    op.create_index(
        op.f("ix_membership_terms_user_id"), "membership_terms", ["user_id"], unique=False
    )
    op.create_index(
        "uq_membership_terms_unpaid_user_id",
        "membership_terms",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("confirmed_at IS NULL"),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("tier_id", sa.Uuid(), nullable=False),
        sa.Column("member_number", sa.Text(), nullable=False),
        sa.Column(
            "numeric_member_number",
            sa.BigInteger(),
            sa.Computed(
                "CASE WHEN member_number ~ '^[0-9]{1,18}$' THEN member_number::bigint END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("is_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("requires_verification", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column(
            "verification_token",
            sa.Text(),
            server_default=sa.text("replace(gen_random_uuid()::text, '-', '')"),
            nullable=False,
        ),
        sa.Column(
            "reminder_checkpoint_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["tier_id"], ["membership_tiers.id"], name=op.f("fk_memberships_tier_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("member_number", name=op.f("uq_memberships_member_number")),
        sa.UniqueConstraint("user_id", name=op.f("uq_memberships_user_id")),
        sa.UniqueConstraint("verification_token", name=op.f("uq_memberships_verification_token")),
    )
    op.create_index(op.f("ix_memberships_tier_id"), "memberships", ["tier_id"], unique=False)
    op.create_index(
        op.f("ix_memberships_expiry_date"), "memberships", ["expiry_date"], unique=False
    )
    op.create_index(
        op.f("ix_memberships_expiry_date_start_date"),
        "memberships",
        ["expiry_date", "start_date"],
        unique=False,
        postgresql_where=sa.text("NOT is_pending"),
    )
    op.create_index(
        op.f("ix_memberships_is_pending"),
        "memberships",
        ["is_pending"],
        unique=False,
        postgresql_where=sa.text("is_pending"),
    )
    op.create_index(
        op.f("ix_memberships_numeric_member_number"),
        "memberships",
        ["numeric_member_number"],
        unique=False,
    )
    op.create_table(
        "deferred_upgrades",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("tier_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_deferred_upgrades_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["tier_id"], ["membership_tiers.id"], name=op.f("fk_deferred_upgrades_tier_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_deferred_upgrades")),
    )
    op.create_index(
        op.f("ix_deferred_upgrades_tier_id"), "deferred_upgrades", ["tier_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "messages",
                "events",
                "news",
                "membership",
                name="notificationcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_path"), "notifications", ["path"], unique=False)
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purchase_type",
            sa.Enum(
                "registration", "membership_term", name="purchasetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("card", "manual", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="paymentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payments_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_created_at_id"), "payments", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_payments_paid_at"),
        "payments",
        ["paid_at"],
        unique=False,
        postgresql_include=["status", "purchase_type", "currency", "amount_cents"],
    )
    op.create_index(
        op.f("ix_payments_purchase_id"),
        "payments",
        ["purchase_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'failed'"),
    )
    op.create_index(
        op.f("ix_payments_status_created_at"), "payments", ["status", "created_at"], unique=False
    )
    op.create_index(op.f("ix_payments_user_id"), "payments", ["user_id"], unique=False)
    op.create_table(
        "scans",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_code", sa.Text(), nullable=False),
        sa.Column("scan_id", sa.Text(), nullable=False),
        sa.Column("staff_user_id", sa.Uuid(), nullable=False),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "admission",
            sa.Enum(
                "refused",
                "first",
                "conflict",
                "undone",
                name="admission",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "result",
            sa.Enum(
                "checked_in",
                "already_checked_in",
                "invalid",
                name="scanresult",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "unknown",
                "wrong_event",
                "unpaid",
                "cancelled",
                "not_admitted",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_scans_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["staff_user_id"], ["users.id"], name=op.f("fk_scans_staff_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scans")),
        sa.UniqueConstraint(
            "event_id", "ticket_code", "scan_id", name=op.f("uq_scans_event_id_ticket_code_scan_id")
        ),
    )
    op.create_index(
        op.f("ix_scans_event_id_scanned_at_id"),
        "scans",
        ["event_id", "scanned_at", "id"],
        unique=False,
        postgresql_where=sa.text("admission = 'conflict'"),
    )
    op.create_table(
        "speakers",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("company", sa.Text(), nullable=True),
        sa.Column("bio", sa.Text(), server_default="", nullable=False),
        sa.Column("photo_image_id", sa.Uuid(), nullable=True),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_speakers_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_image_id"],
            ["images.id"],
            name=op.f("fk_speakers_photo_image_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_speakers")),
        sa.UniqueConstraint("event_id", "import_key", name=op.f("uq_speakers_event_id_import_key")),
    )
    op.create_index(
        op.f("ix_speakers_photo_image_id"), "speakers", ["photo_image_id"], unique=False
    )
    op.create_table(
        "ticket_types",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("sold", sa.Integer(), server_default="0", nullable=False),
        sa.Column("member_only", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("sales_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sales_end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "sold BETWEEN 0 AND capacity", name=op.f("ck_ticket_types_sold_within_capacity")
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_ticket_types_event_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_types")),
    )
    op.create_index(op.f("ix_ticket_types_event_id"), "ticket_types", ["event_id"], unique=False)
    op.create_table(
        "conversation_members",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=True),
        sa.Column("is_muted", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_mailed_sequence_number", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "joined_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_members_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["peer_id"], ["users.id"], name=op.f("fk_conversation_members_peer_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversation_members_user_id")
        ),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_conversation_members")),
    )
    op.create_index(
        op.f("ix_conversation_members_user_id"), "conversation_members", ["user_id"], unique=False
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_device_tokens_auth_session_id")),
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Text(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("updated_sequence_number", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=True),
        sa.Column(
            "sent_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("deleted", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_messages_image_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
        sa.UniqueConstraint(
            "conversation_id",
            "updated_sequence_number",
            name=op.f("uq_messages_conversation_id_updated_sequence_number"),
        ),
        sa.UniqueConstraint(
            "sender_id",
            "conversation_id",
            "client_message_id",
            name=op.f("uq_messages_sender_id_conversation_id_client_message_id"),
        ),
    )
    op.create_index(
        op.f("ix_messages_image_id"),
        "messages",
        ["image_id"],
        unique=False,
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_sender_id_sent_at"), "messages", ["sender_id", "sent_at"], unique=False
    )
    op.create_table(
        "presentations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("file_extension", sa.Text(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("download_size_bytes", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["agenda_sessions.id"],
            name=op.f("fk_presentations_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_presentations")),
    )
    op.create_index(
        op.f("ix_presentations_session_id"), "presentations", ["session_id"], unique=False
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="paymentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "next_attempt_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
    )
    op.create_index(op.f("ix_refunds_created_at_id"), "refunds", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_refunds_payment_id"), "refunds", ["payment_id"], unique=False)
    op.create_index(
        op.f("ix_refunds_status_next_attempt_at"),
        "refunds",
        ["status", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_type_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "invoiced",
                "confirmed",
                "checked_in",
                "cancelled",
                name="registrationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("counts_toward_free_limit", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_staff_issued", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("issuance_id", sa.Text(), nullable=True),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("invoice_reference", sa.Text(), nullable=True),
        sa.Column("invoice_due_date", sa.Date(), nullable=True),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_registrations_event_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_type_id"], ["ticket_types.id"], name=op.f("fk_registrations_ticket_type_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_registrations_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
    )
    op.create_index(
        op.f("ix_registrations_ticket_type_id"), "registrations", ["ticket_type_id"], unique=False
    )
    op.create_index(op.f("ix_registrations_event_id"), "registrations", ["event_id"], unique=False)
    op.create_index(
        op.f("ix_registrations_hold_expires_at"),
        "registrations",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_registrations_invoice_reference"),
        "registrations",
        ["invoice_reference"],
        unique=False,
        postgresql_where=sa.text("invoice_reference IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_registrations_issuance_id"),
        "registrations",
        ["issuance_id"],
        unique=True,
        postgresql_where=sa.text("issuance_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_registrations_user_id_event_id"),
        "registrations",
        ["user_id", "event_id"],
        unique=False,
    )
    op.create_index(
        "uq_registrations_one_free",
        "registrations",
        ["user_id", "event_id"],
        unique=True,
        postgresql_where=sa.text("counts_toward_free_limit AND status <> 'cancelled'"),
    )
    op.create_index(
        "uq_registrations_one_hold",
        "registrations",
        ["user_id", "event_id"],
        unique=True,
        postgresql_where=sa.text("hold_expires_at IS NOT NULL AND NOT is_staff_issued"),
    )
    op.create_table(
        "session_speakers",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("speaker_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["agenda_sessions.id"],
            name=op.f("fk_session_speakers_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["speaker_id"],
            ["speakers.id"],
            name=op.f("fk_session_speakers_speaker_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", "speaker_id", name=op.f("pk_session_speakers")),
    )
    op.create_index(
        op.f("ix_session_speakers_speaker_id"), "session_speakers", ["speaker_id"], unique=False
    )
    op.create_table(
        "session_stars",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["agenda_sessions.id"],
            name=op.f("fk_session_stars_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_session_stars_user_id")),
        sa.PrimaryKeyConstraint("user_id", "session_id", name=op.f("pk_session_stars")),
    )
    op.create_index(
        op.f("ix_session_stars_session_id"), "session_stars", ["session_id"], unique=False
    )
    op.create_table(
        "waitlist_entries",
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("ticket_type_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("offer_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["ticket_type_id"],
            ["ticket_types.id"],
            name=op.f("fk_waitlist_entries_ticket_type_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_waitlist_entries_user_id")
        ),
        sa.PrimaryKeyConstraint("sequence_number", name=op.f("pk_waitlist_entries")),
        sa.UniqueConstraint(
            "user_id", "ticket_type_id", name=op.f("uq_waitlist_entries_user_id_ticket_type_id")
        ),
    )
    op.create_index(
        op.f("ix_waitlist_entries_offer_expires_at"),
        "waitlist_entries",
        ["offer_expires_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_waitlist_entries_ticket_type_id_sequence_number"),
        "waitlist_entries",
        ["ticket_type_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "harassment",
                "offensive_content",
                "impersonation",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), server_default="", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "resolution",
            sa.Enum(
                "dismissed",
                "message_removed",
                "user_suspended",
                name="resolution",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(resolution IS NULL) = (resolved_at IS NULL)",
            name=op.f("ck_reports_resolution_has_time"),
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_reports_message_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_created_at_id"),
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_reports_message_id"), "reports", ["message_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_reports_resolved_at_id"), "reports", ["resolved_at", "id"], unique=False
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("seat_number", sa.Integer(), nullable=False),
        sa.Column("ticket_code", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "confirmed",
                "checked_in",
                "cancelled",
                name="ticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("holder_user_id", sa.Uuid(), nullable=True),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("holder_email", sa.Text(), nullable=True),
        sa.Column("is_transferred", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_listed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "sort_name",
            sa.Text(collation="C"),
            sa.Computed("normalize_search_text(holder_name)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("to_search_vector(holder_name, holder_email)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_tickets_event_id")),
        sa.ForeignKeyConstraint(
            ["holder_user_id"], ["users.id"], name=op.f("fk_tickets_holder_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"], ["registrations.id"], name=op.f("fk_tickets_registration_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint(
            "registration_id", "seat_number", name=op.f("uq_tickets_registration_id_seat_number")
        ),
        sa.UniqueConstraint("ticket_code", name=op.f("uq_tickets_ticket_code")),
    )
    op.create_index(
        op.f("ix_tickets_event_id_sort_name_id"),
        "tickets",
        ["event_id", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_event_id_transaction_id_id"),
        "tickets",
        ["event_id", "transaction_id", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_tickets_holder_email"), "tickets", ["holder_email"], unique=False)
    op.create_index(
        op.f("ix_tickets_holder_user_id_event_id"),
        "tickets",
        ["holder_user_id", "event_id"],
        unique=False,
    )
    op.execute("INSERT INTO organization (id) VALUES (1)")


def downgrade() -> None:
    op.drop_index(op.f("ix_tickets_holder_user_id_event_id"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_holder_email"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_event_id_transaction_id_id"), table_name="tickets")
    op.drop_index(op.f("ix_tickets_event_id_sort_name_id"), table_name="tickets")
    op.drop_table("tickets")
    op.drop_index(op.f("ix_reports_resolved_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_message_id"), table_name="reports")
    op.drop_index(
        op.f("ix_reports_created_at_id"),
        table_name="reports",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        op.f("ix_waitlist_entries_ticket_type_id_sequence_number"), table_name="waitlist_entries"
    )
    op.drop_index(op.f("ix_waitlist_entries_offer_expires_at"), table_name="waitlist_entries")
    op.drop_table("waitlist_entries")
    op.drop_index(op.f("ix_session_stars_session_id"), table_name="session_stars")
    op.drop_table("session_stars")
    op.drop_index(op.f("ix_session_speakers_speaker_id"), table_name="session_speakers")
    op.drop_table("session_speakers")
    op.drop_index(
        "uq_registrations_one_hold",
        table_name="registrations",
        postgresql_where=sa.text("hold_expires_at IS NOT NULL AND NOT is_staff_issued"),
    )
    op.drop_index(
        "uq_registrations_one_free",
        table_name="registrations",
        postgresql_where=sa.text("counts_toward_free_limit AND status <> 'cancelled'"),
    )
    op.drop_index(op.f("ix_registrations_user_id_event_id"), table_name="registrations")
    op.drop_index(
        op.f("ix_registrations_issuance_id"),
        table_name="registrations",
        postgresql_where=sa.text("issuance_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_registrations_hold_expires_at"),
        table_name="registrations",
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_registrations_event_id"), table_name="registrations")
    op.drop_index(op.f("ix_registrations_ticket_type_id"), table_name="registrations")
    op.drop_table("registrations")
    op.drop_index(op.f("ix_refunds_status_next_attempt_at"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_payment_id"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_created_at_id"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index(op.f("ix_presentations_session_id"), table_name="presentations")
    op.drop_table("presentations")
    op.drop_index(op.f("ix_messages_sender_id_sent_at"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_image_id"),
        table_name="messages",
        postgresql_where=sa.text("image_id IS NOT NULL"),
    )
    op.drop_table("messages")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_conversation_members_user_id"), table_name="conversation_members")
    op.drop_table("conversation_members")
    op.drop_index(op.f("ix_ticket_types_event_id"), table_name="ticket_types")
    op.drop_table("ticket_types")
    op.drop_index(op.f("ix_speakers_photo_image_id"), table_name="speakers")
    op.drop_table("speakers")
    op.drop_index(
        op.f("ix_scans_event_id_scanned_at_id"),
        table_name="scans",
        postgresql_where=sa.text("admission = 'conflict'"),
    )
    op.drop_table("scans")
    op.drop_index(op.f("ix_payments_user_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_status_created_at"), table_name="payments")
    op.drop_index(
        op.f("ix_payments_purchase_id"),
        table_name="payments",
        postgresql_where=sa.text("status <> 'failed'"),
    )
    op.drop_index(
        op.f("ix_payments_paid_at"),
        table_name="payments",
        postgresql_include=["status", "purchase_type", "currency", "amount_cents"],
    )
    op.drop_index(op.f("ix_payments_created_at_id"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_path"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_deferred_upgrades_tier_id"), table_name="deferred_upgrades")
    op.drop_table("deferred_upgrades")
    op.drop_index(op.f("ix_memberships_numeric_member_number"), table_name="memberships")
    op.drop_index(
        op.f("ix_memberships_is_pending"),
        table_name="memberships",
        postgresql_where=sa.text("is_pending"),
    )
    op.drop_index(
        op.f("ix_memberships_expiry_date_start_date"),
        table_name="memberships",
        postgresql_where=sa.text("NOT is_pending"),
    )
    op.drop_index(op.f("ix_memberships_expiry_date"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_tier_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(
        "uq_membership_terms_unpaid_user_id",
        table_name="membership_terms",
        postgresql_where=sa.text("confirmed_at IS NULL"),
    )
    op.drop_index(op.f("ix_membership_terms_user_id"), table_name="membership_terms")
    op.drop_index(op.f("ix_membership_terms_tier_id"), table_name="membership_terms")
    op.drop_table("membership_terms")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_connections_contact_user_id"), table_name="connections")
    op.drop_index(op.f("ix_connections_met_at_event_id"), table_name="connections")
    op.drop_table("connections")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_subject_user_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_table("agenda_sessions")
    op.drop_index(
        op.f("ix_users_suspended_at"),
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_users_deleted_at"),
        table_name="users",
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_users_staff_search_vector"), table_name="users", postgresql_using="gin")
    op.drop_index(op.f("ix_users_sort_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_search_vector"), table_name="users", postgresql_using="gin")
    op.drop_index(op.f("ix_users_photo_image_id"), table_name="users")
    op.drop_index(
        op.f("ix_users_has_staff_role"),
        table_name="users",
        postgresql_where=sa.text("has_staff_role"),
    )
    op.drop_index(
        "ix_users_directory_search",
        table_name="users",
        postgresql_using="gin",
        postgresql_where="directory_visible",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(
        "ix_users_directory_order", table_name="users", postgresql_where="directory_visible"
    )
    op.drop_table("users")
    op.drop_index(op.f("ix_post_images_image_id"), table_name="post_images")
    op.drop_table("post_images")
    op.drop_table("pending_attachments")
    op.drop_index(op.f("ix_outgoing_mail_priority_next_attempt_at"), table_name="outgoing_mail")
    op.drop_index(op.f("ix_outgoing_mail_expires_at"), table_name="outgoing_mail")
    op.drop_index(op.f("ix_outgoing_mail_bulk_content_id"), table_name="outgoing_mail")
    op.drop_table("outgoing_mail")
    op.drop_table("organization")
    op.drop_index(op.f("ix_events_starts_at_id"), table_name="events")
    op.drop_index(op.f("ix_events_ends_at"), table_name="events")
    op.drop_index(op.f("ix_events_cover_image_id"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_benefits_tier_id"), table_name="benefits")
    op.drop_table("benefits")
    op.drop_table("push_claims")
    op.drop_index(
        "ix_posts_undelivered",
        table_name="posts",
        postgresql_where=sa.text(
            "(needs_notification OR (sends_mail AND mail_recipient_count IS NULL))"
        ),
    )
    op.drop_index(op.f("ix_posts_published_at_id"), table_name="posts")
    op.drop_index(op.f("ix_posts_cover_image_id"), table_name="posts")
    op.drop_table("posts")
    op.drop_table("membership_tiers")
    op.drop_table("member_number_counter")
    op.drop_index(op.f("ix_images_uploader_id"), table_name="images")
    op.drop_table("images")
    op.drop_table("file_deletions")
    op.drop_index(op.f("ix_email_challenges_email"), table_name="email_challenges")
    op.drop_table("email_challenges")
    op.drop_table("bulk_mail_contents")
    op.drop_table("attempt_counters")
