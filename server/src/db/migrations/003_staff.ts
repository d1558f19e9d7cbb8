import { sql, type Migration } from 'kysely';

export const staff: Migration = {
  async up(db) {
    await sql`
      create table entitlements (
        user_id text references users on delete cascade,
        product_id text,
        expires_at timestamptz,
        primary key (user_id, product_id)
      );

      -- A canceled message keeps its id, so that a replay can't bring it back.
      create table messages (
        id text primary key,
        seq bigint generated always as identity,
        from_id text references users on delete set null,
        from_role text not null,
        team_id text references teams on delete set null,
        title text not null,
        body text not null,
        status text not null check (status in ('scheduled', 'sent', 'failed', 'canceled')),
        send_at timestamptz not null,
        claimed_at timestamptz,
        created_at timestamptz not null
      );
      create index on messages (from_id, send_at, seq);
      create index on messages (team_id) where team_id is not null;
      create index on messages (send_at) where status = 'scheduled';

      create table message_recipients (
        message_id text references messages on delete cascade,
        athlete_id text references users on delete cascade,
        shared_with_parents boolean not null,
        pushed_at timestamptz,
        delivered boolean not null default false,
        dropped boolean not null default false,
        primary key (message_id, athlete_id)
      );
      create index on message_recipients (athlete_id, pushed_at);

      create table message_reads (
        message_id text references messages on delete cascade,
        user_id text references users on delete cascade,
        primary key (message_id, user_id)
      );
      create index on message_reads (user_id);

      create table meal_templates (
        owner_id text references users on delete cascade,
        id text,
        name text not null,
        kind text not null check (kind in ('rest', 'training', 'game')),
        meals json not null,
        primary key (owner_id, id)
      );
    `.execute(db);
  },
};
