"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_counters",
        sa.Column("key_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_counters")),
    )
    op.create_index(
        op.f("ix_rate_counters_expires_at"), "rate_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("hashed_password", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_superuser", sa.Boolean(), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "push_platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("push_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_push_token"), "auth_sessions", ["push_token"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "social_identities",
        sa.Column("provider", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_social_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_social_identities")),
    )
    op.create_index(
        op.f("ix_social_identities_user_id"), "social_identities", ["user_id"], unique=False
    )
    op.create_table(
        "squads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sport", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("default_fee_pence", sa.Integer(), nullable=False),
        sa.Column("organiser_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("reminder_lead_hours", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organiser_id"], ["users.id"], name=op.f("fk_squads_organiser_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_squads")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_squads_invite_code")),
    )
    op.create_index(op.f("ix_squads_organiser_id"), "squads", ["organiser_id"], unique=False)
    op.create_table(
        "fixtures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("squad_id", sa.Uuid(), nullable=False),
        sa.Column("venue_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("venue_address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("kickoff_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("fee_pence", sa.Integer(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("guest_token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("next_reminder_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("cancelled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["squad_id"], ["squads.id"], name=op.f("fk_fixtures_squad_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fixtures")),
        sa.UniqueConstraint("guest_token", name=op.f("uq_fixtures_guest_token")),
    )
    op.create_index(
        op.f("ix_fixtures_next_reminder_at"),
        "fixtures",
        ["next_reminder_at"],
        unique=False,
        postgresql_where=sa.text("next_reminder_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_fixtures_squad_id_kickoff_at_id"),
        "fixtures",
        ["squad_id", "kickoff_at", "id"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("squad_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("reference_suffix", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("removed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["squad_id"], ["squads.id"], name=op.f("fk_memberships_squad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "squad_id", "reference_suffix", name=op.f("uq_memberships_squad_id_reference_suffix")
        ),
        sa.UniqueConstraint("squad_id", "user_id", name=op.f("uq_memberships_squad_id_user_id")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "payment_details",
        sa.Column("squad_id", sa.Uuid(), nullable=False),
        sa.Column("account_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sort_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("account_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("iban", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("payment_link_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("reference_hint", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["squad_id"],
            ["squads.id"],
            name=op.f("fk_payment_details_squad_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("squad_id", name=op.f("pk_payment_details")),
    )
    op.create_table(
        "attendees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fixture_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=True),
        sa.Column("guest_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "availability",
            sa.Enum("pending", "in", "out", name="availability", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "payment",
            sa.Enum(
                "unpaid",
                "claimed",
                "paid",
                "waived",
                name="paymentstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_amount_pence", sa.Integer(), nullable=True),
        sa.Column("paid_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("last_reminded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("reminder_count", sa.Integer(), nullable=False),
        sa.Column("removed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["fixture_id"],
            ["fixtures.id"],
            name=op.f("fk_attendees_fixture_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_attendees_membership_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendees")),
        sa.UniqueConstraint(
            "fixture_id", "membership_id", name=op.f("uq_attendees_fixture_id_membership_id")
        ),
    )
    op.create_index(
        op.f("ix_attendees_membership_id"), "attendees", ["membership_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("squad_id", sa.Uuid(), nullable=False),
        sa.Column("fixture_id", sa.Uuid(), nullable=True),
        sa.Column("reminder_id", sa.BigInteger(), nullable=True),
        sa.Column("named_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "invitation",
                "payment_reminder",
                "availability_reminder",
                "fixture_changed",
                "fixture_cancelled",
                "payment_claimed",
                "payment_confirmed",
                "payment_not_received",
                "place_available",
                "payment_details_changed",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("max_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["fixture_id"],
            ["fixtures.id"],
            name=op.f("fk_notifications_fixture_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["named_user_id"],
            ["users.id"],
            name=op.f("fk_notifications_named_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["squad_id"], ["squads.id"], name=op.f("fk_notifications_squad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_fixture_id"), "notifications", ["fixture_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_named_user_id"),
        "notifications",
        ["named_user_id"],
        unique=False,
        postgresql_where=sa.text("named_user_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_next_attempt_at_id"),
        "notifications",
        ["next_attempt_at", "id"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_notifications_squad_id"), "notifications", ["squad_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_table(
        "guest_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attendee_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attendee_id"],
            ["attendees.id"],
            name=op.f("fk_guest_claims_attendee_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_guest_claims")),
    )
    op.create_index(
        op.f("ix_guest_claims_attendee_id"), "guest_claims", ["attendee_id"], unique=False
    )
    op.create_table(
        "payment_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("attendee_id", sa.Uuid(), nullable=False),
        sa.Column("actor_membership_id", sa.Uuid(), nullable=True),
        sa.Column(
            "previous_payment",
            sa.Enum(
                "unpaid",
                "claimed",
                "paid",
                "waived",
                name="paymentstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "payment",
            sa.Enum(
                "unpaid",
                "claimed",
                "paid",
                "waived",
                name="paymentstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_pence", sa.Integer(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_membership_id"],
            ["memberships.id"],
            name=op.f("fk_payment_events_actor_membership_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["attendee_id"],
            ["attendees.id"],
            name=op.f("fk_payment_events_attendee_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_events")),
    )
    op.create_index(
        op.f("ix_payment_events_actor_membership_id"),
        "payment_events",
        ["actor_membership_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_events_attendee_id"), "payment_events", ["attendee_id"], unique=False
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("attendee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("payment", "availability", name="reminderkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("offset_hours", sa.Integer(), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "sent", "failed", "suppressed", name="reminderoutcome", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "channel",
            sa.Enum("push", "email", name="channel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "email_refused",
                "mail_unavailable",
                "no_longer_eligible",
                "expired",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("previous_reminded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["attendee_id"],
            ["attendees.id"],
            name=op.f("fk_reminders_attendee_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_attendee_id"), "reminders", ["attendee_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_reminders_attendee_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_payment_events_attendee_id"), table_name="payment_events")
    op.drop_index(op.f("ix_payment_events_actor_membership_id"), table_name="payment_events")
    op.drop_table("payment_events")
    op.drop_index(op.f("ix_guest_claims_attendee_id"), table_name="guest_claims")
    op.drop_table("guest_claims")
    op.drop_index(op.f("ix_notifications_user_id_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_squad_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_next_attempt_at_id"),
        table_name="notifications",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_named_user_id"),
        table_name="notifications",
        postgresql_where=sa.text("named_user_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_fixture_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_attendees_membership_id"), table_name="attendees")
    op.drop_table("attendees")
    op.drop_table("payment_details")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_fixtures_squad_id_kickoff_at_id"), table_name="fixtures")
    op.drop_index(
        op.f("ix_fixtures_next_reminder_at"),
        table_name="fixtures",
        postgresql_where=sa.text("next_reminder_at IS NOT NULL"),
    )
    op.drop_table("fixtures")
    op.drop_index(op.f("ix_squads_organiser_id"), table_name="squads")
    op.drop_table("squads")
    op.drop_index(op.f("ix_social_identities_user_id"), table_name="social_identities")
    op.drop_table("social_identities")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_push_token"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_counters_expires_at"), table_name="rate_counters")
    op.drop_table("rate_counters")
