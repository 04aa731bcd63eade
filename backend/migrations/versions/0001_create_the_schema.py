"""Create the schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("is_joining_open", sa.Boolean(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_campaigns_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_index(
        op.f("ix_campaigns_invite_code"),
        "campaigns",
        ["invite_code"],
        unique=True,
        postgresql_where=sa.text("invite_code IS NOT NULL"),
    )
    op.create_table(
        "muted_notification_types",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "task_assigned",
                "task_due",
                "claim_released",
                "match_found",
                "election_update",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_muted_notification_types_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "type", name=op.f("pk_muted_notification_types")),
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "deleted_persons",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("person_key", sa.Text(collation="C"), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_deleted_persons_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("campaign_id", "person_key", name=op.f("pk_deleted_persons")),
    )
    op.create_table(
        "elections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("election_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "upcoming", "active", "closed", name="electionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voters_added_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_elections_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_elections")),
        sa.UniqueConstraint("campaign_id", "id", name=op.f("uq_elections_campaign_id_id")),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("manager", "volunteer", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "removed", name="membershipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_memberships_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint(
            "campaign_id", "user_id", name=op.f("uq_memberships_campaign_id_user_id")
        ),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "task_assigned",
                "task_due",
                "claim_released",
                "match_found",
                "election_update",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_notifications_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_notifications_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "calls",
                "texts",
                "canvass",
                "event",
                "other",
                name="tasktype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("script", sa.Text(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "done",
                "cancelled",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_split", sa.Boolean(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_tasks_campaign_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_tasks_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["election_id"], ["elections.id"], name=op.f("fk_tasks_election_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint(
            "client_id", "election_id", name=op.f("uq_tasks_client_id_election_id")
        ),
    )
    op.create_index(op.f("ix_tasks_campaign_id"), "tasks", ["campaign_id"], unique=False)
    op.create_index(op.f("ix_tasks_election_id"), "tasks", ["election_id"], unique=False)
    op.create_table(
        "voters",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("is_priority", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("has_voted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("claimed_by", sa.Uuid(), nullable=True),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "support_level",
            sa.SmallInteger(),
            sa.Computed(
                "COALESCE(outreach_support_level, inherited_support_level, imported_support_level)",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("contact_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_contact_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_result",
            sa.Enum(
                "reached",
                "no_answer",
                "left_message",
                "refused",
                "wrong_number",
                name="outreachresult",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("follow_up_date", sa.Date(), nullable=True),
        sa.Column("follow_up_user_id", sa.Uuid(), nullable=True),
        sa.Column("search_text", sa.Text(collation="C"), nullable=False),
        sa.Column("sort_name", sa.Text(collation="C"), nullable=False),
        sa.Column("phone_hash", sa.LargeBinary(), nullable=True),
        sa.Column("person_key", sa.Text(collation="C"), nullable=False),
        sa.Column("precinct", sa.Text(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column("address_line", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("postal_code", sa.Text(), nullable=True),
        sa.Column("outreach_support_level", sa.SmallInteger(), nullable=True),
        sa.Column("inherited_support_level", sa.SmallInteger(), nullable=True),
        sa.Column("imported_support_level", sa.SmallInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["campaign_id", "election_id"],
            ["elections.campaign_id", "elections.id"],
            name=op.f("fk_voters_campaign_id_election_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["claimed_by"], ["users.id"], name=op.f("fk_voters_claimed_by")),
        sa.ForeignKeyConstraint(
            ["follow_up_user_id"],
            ["users.id"],
            name=op.f("fk_voters_follow_up_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_voters")),
        sa.UniqueConstraint(
            "election_id", "person_key", name=op.f("uq_voters_election_id_person_key")
        ),
    )
    op.create_index(
        op.f("ix_voters_claimed_by"),
        "voters",
        ["claimed_by"],
        unique=False,
        postgresql_where=sa.text("claimed_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_voters_election_id_precinct"), "voters", ["election_id", "precinct"], unique=False
    )
    op.create_index(
        op.f("ix_voters_election_id_sort_name_id"),
        "voters",
        ["election_id", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_voters_follow_up_user_id"),
        "voters",
        ["follow_up_user_id"],
        unique=False,
        postgresql_where=sa.text("follow_up_user_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_voters_phone_hash"),
        "voters",
        ["phone_hash"],
        unique=False,
        postgresql_where=sa.text("phone_hash IS NOT NULL"),
    )
    op.create_table(
        "contact_matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("voter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "suggested",
                "confirmed",
                "dismissed",
                name="matchstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_contact_matches_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voter_id"],
            ["voters.id"],
            name=op.f("fk_contact_matches_voter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contact_matches")),
        sa.UniqueConstraint(
            "user_id", "voter_id", name=op.f("uq_contact_matches_user_id_voter_id")
        ),
    )
    op.create_index(
        op.f("ix_contact_matches_voter_id"), "contact_matches", ["voter_id"], unique=False
    )
    op.create_table(
        "ended_permissions",
        sa.Column("voter_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ended_permissions_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voter_id"],
            ["voters.id"],
            name=op.f("fk_ended_permissions_voter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("voter_id", "user_id", name=op.f("pk_ended_permissions")),
    )
    op.create_table(
        "outreach",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("election_id", sa.Uuid(), nullable=False),
        sa.Column("voter_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column(
            "method",
            sa.Enum(
                "call",
                "text",
                "door",
                "in_person",
                name="outreachmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "result",
            sa.Enum(
                "reached",
                "no_answer",
                "left_message",
                "refused",
                "wrong_number",
                name="outreachresult",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("support_level", sa.SmallInteger(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("follow_up_date", sa.Date(), nullable=True),
        sa.Column(
            "do_not_contact_reason",
            sa.Enum(
                "asked",
                "moved",
                "deceased",
                name="donotcontactreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_outreach_task_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outreach_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["voter_id"], ["voters.id"], name=op.f("fk_outreach_voter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outreach")),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_outreach_user_id_client_id")),
    )
    op.create_index(
        op.f("ix_outreach_campaign_id_occurred_at"),
        "outreach",
        ["campaign_id", "occurred_at"],
        unique=False,
        postgresql_include=["user_id"],
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.create_index(
        op.f("ix_outreach_task_id_voter_id"),
        "outreach",
        ["task_id", "voter_id"],
        unique=False,
        postgresql_include=["voided_at"],
    )
    op.create_index(
        op.f("ix_outreach_user_id_occurred_at"),
        "outreach",
        ["user_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outreach_voter_id_occurred_at"),
        "outreach",
        ["voter_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "task_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "in_progress", "done", name="assignmentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_assignments_task_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_task_assignments_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_assignments")),
        sa.UniqueConstraint("task_id", "user_id", name=op.f("uq_task_assignments_task_id_user_id")),
    )
    op.create_index(
        op.f("ix_task_assignments_user_id"), "task_assignments", ["user_id"], unique=False
    )
    op.create_table(
        "task_voters",
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("voter_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("door_index", sa.Integer(), nullable=False),
        sa.Column(
            "street_side",
            sa.Enum("odd", "even", name="streetside", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["tasks.id"], name=op.f("fk_task_voters_task_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["voter_id"], ["voters.id"], name=op.f("fk_task_voters_voter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("task_id", "voter_id", name=op.f("pk_task_voters")),
    )
    op.create_index(op.f("ix_task_voters_voter_id"), "task_voters", ["voter_id"], unique=False)
    op.create_table(
        "do_not_contact",
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("person_key", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "asked",
                "moved",
                "deceased",
                name="donotcontactreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column("outreach_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_do_not_contact_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["outreach_id"],
            ["outreach.id"],
            name=op.f("fk_do_not_contact_outreach_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("campaign_id", "person_key", name=op.f("pk_do_not_contact")),
    )
    op.create_index(
        op.f("ix_do_not_contact_campaign_id_phone_e164"),
        "do_not_contact",
        ["campaign_id", "phone_e164"],
        unique=False,
    )
    op.create_index(
        op.f("ix_do_not_contact_outreach_id"), "do_not_contact", ["outreach_id"], unique=False
    )
    op.create_table(
        "wrong_numbers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=False),
        sa.Column("person_key", sa.Text(collation="C"), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=False),
        sa.Column("outreach_id", sa.Uuid(), nullable=True),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_wrong_numbers_campaign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["outreach_id"],
            ["outreach.id"],
            name=op.f("fk_wrong_numbers_outreach_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wrong_numbers")),
        sa.UniqueConstraint(
            "campaign_id",
            "person_key",
            "phone_e164",
            name=op.f("uq_wrong_numbers_campaign_id_person_key_phone_e164"),
        ),
    )
    op.create_index(
        op.f("ix_wrong_numbers_outreach_id"), "wrong_numbers", ["outreach_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_wrong_numbers_outreach_id"), table_name="wrong_numbers")
    op.drop_table("wrong_numbers")
    op.drop_index(op.f("ix_do_not_contact_outreach_id"), table_name="do_not_contact")
    op.drop_index(op.f("ix_do_not_contact_campaign_id_phone_e164"), table_name="do_not_contact")
    op.drop_table("do_not_contact")
    op.drop_index(op.f("ix_task_voters_voter_id"), table_name="task_voters")
    op.drop_table("task_voters")
    op.drop_index(op.f("ix_task_assignments_user_id"), table_name="task_assignments")
    op.drop_table("task_assignments")
    op.drop_index(op.f("ix_outreach_voter_id_occurred_at"), table_name="outreach")
    op.drop_index(op.f("ix_outreach_user_id_occurred_at"), table_name="outreach")
    op.drop_index(
        op.f("ix_outreach_task_id_voter_id"),
        table_name="outreach",
        postgresql_include=["voided_at"],
    )
    op.drop_index(
        op.f("ix_outreach_campaign_id_occurred_at"),
        table_name="outreach",
        postgresql_include=["user_id"],
        postgresql_where=sa.text("voided_at IS NULL"),
    )
    op.drop_table("outreach")
    op.drop_table("ended_permissions")
    op.drop_index(op.f("ix_contact_matches_voter_id"), table_name="contact_matches")
    op.drop_table("contact_matches")
    op.drop_index(
        op.f("ix_voters_phone_hash"),
        table_name="voters",
        postgresql_where=sa.text("phone_hash IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_voters_follow_up_user_id"),
        table_name="voters",
        postgresql_where=sa.text("follow_up_user_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_voters_election_id_sort_name_id"), table_name="voters")
    op.drop_index(op.f("ix_voters_election_id_precinct"), table_name="voters")
    op.drop_index(
        op.f("ix_voters_claimed_by"),
        table_name="voters",
        postgresql_where=sa.text("claimed_by IS NOT NULL"),
    )
    op.drop_table("voters")
    op.drop_index(op.f("ix_tasks_election_id"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_campaign_id"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_notifications_user_id_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_table("elections")
    op.drop_table("deleted_persons")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("password_resets")
    op.drop_table("muted_notification_types")
    op.drop_index(
        op.f("ix_campaigns_invite_code"),
        table_name="campaigns",
        postgresql_where=sa.text("invite_code IS NOT NULL"),
    )
    op.drop_table("campaigns")
    op.drop_table("users")
