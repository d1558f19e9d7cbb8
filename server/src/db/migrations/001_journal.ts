import { sql, type Migration } from 'kysely';

// Documents are `json` rather than `jsonb`: they are only ever read whole, which then costs nothing.
export const journal: Migration = {
  async up(db) {
    await sql`
      create table users (
        id text primary key,
        role text not null check (role in ('athlete', 'parent', 'coach', 'dietitian')),
        display_name text not null,
        email text unique,
        password_hash text,
        auth_subject text unique,
        push_token text,
        handed_over_at timestamptz,
        created_at timestamptz not null,
        rev bigint not null default 0
      );

      create table sessions (
        token_hash text primary key,
        user_id text not null references users on delete cascade,
        expires_at timestamptz not null
      );
      create index on sessions (user_id);

      create unlogged table attempts (
        key text primary key,
        count integer not null,
        resets_at timestamptz not null
      );

      create table links (
        id text primary key,
        athlete_id text not null references users on delete cascade,
        supervisor_id text not null references users on delete cascade,
        kind text not null check (kind in ('parent', 'staff')),
        status text not null check (status in ('invited', 'active', 'revoked')),
        direct boolean not null,
        team_ids text[] not null,
        created_at timestamptz not null,
        unique (athlete_id, supervisor_id)
      );
      create index on links (supervisor_id);
      create index on links (athlete_id) where kind = 'parent' and status = 'active';

      create table teams (
        id text primary key,
        name text not null,
        owner_id text not null references users on delete cascade,
        created_at timestamptz not null
      );
      create index on teams (owner_id);

      create table catalog (
        singleton boolean primary key default true check (singleton),
        version text not null,
        content json not null
      );

      -- rev counts every change to the journal; file_rev and athlete_days.rev say which part it hit.
      create table athletes (
        user_id text primary key references users on delete cascade,
        birth_date date not null,
        time_zone text not null,
        profile json not null,
        adjusted_by text references users on delete set null,
        adjusted_on date,
        epoch uuid not null default gen_random_uuid(),
        rev bigint not null default 1,
        file_rev bigint not null default 1
      ) with (fillfactor = 70);
      create index on athletes (adjusted_by) where adjusted_by is not null;

      create table plan_bases (
        athlete_id text references athletes on delete cascade,
        from_date date,
        basis json not null,
        primary key (athlete_id, from_date)
      );

      create table athlete_days (
        athlete_id text references athletes on delete cascade,
        date date,
        rev bigint not null,
        wake_time text,
        swaps json not null default '[]',
        assigned_meals json,
        assigned_by text references users on delete set null,
        primary key (athlete_id, date)
      ) with (fillfactor = 85);
      create index on athlete_days (athlete_id, date) where wake_time is not null;
      create index on athlete_days (assigned_by) where assigned_by is not null;

      -- Uncompressed: compressing a plan takes longer than working it out.
      create table day_plans (
        athlete_id text references athletes on delete cascade,
        date date,
        stamp text not null,
        plan json not null,
        primary key (athlete_id, date)
      ) with (toast_tuple_target = 8160);

      create table workouts (
        athlete_id text references athletes on delete cascade,
        id text,
        series_id text,
        team_id text references teams on delete set null,
        date date not null,
        start_time text not null,
        duration_min integer not null,
        type text not null,
        intensity text not null check (intensity in ('low', 'moderate', 'high')),
        game boolean not null,
        created_by text references users on delete set null,
        deleted boolean not null default false,
        primary key (athlete_id, id)
      );
      create index on workouts (athlete_id, date)
        include (duration_min, game, id, start_time, type, intensity) where not deleted;
      create index on workouts (team_id) where team_id is not null;
      create index on workouts (created_by);

      -- A deleted log keeps its key, so that a replay can't bring it back, and nothing else.
      -- Grams are in tenths, which add up exactly. The widest types come first, to need no padding.
      create table logs (
        logged_at timestamptz,
        amount double precision,
        date date,
        kcal integer,
        carb_tenths integer,
        protein_tenths integer,
        fat_tenths integer,
        water_ml integer,
        athlete_id text references athletes on delete cascade,
        kind text check (kind in ('food', 'drink')),
        id text,
        slot_key text,
        item_id text,
        own boolean,
        logged_by text references users on delete set null,
        snapshot json,
        primary key (athlete_id, kind, id),
        check ((snapshot is null) = (date is null))
      );
      create index on logs (athlete_id, date)
        include (kcal, carb_tenths, protein_tenths, fat_tenths, water_ml, slot_key);
      create index on logs (athlete_id, logged_at) where logged_at is not null;
      create index on logs (logged_by) where logged_by is not null;

      create table saved_foods (
        athlete_id text references athletes on delete cascade,
        id text,
        position bigint generated always as identity,
        food json not null,
        primary key (athlete_id, id)
      );

      create table goals (
        athlete_id text references athletes on delete cascade,
        id text,
        metric text not null,
        target double precision not null,
        period text not null,
        start_date date not null,
        end_date date,
        set_by text references users on delete set null,
        primary key (athlete_id, id)
      );
      create index on goals (set_by);

      -- The edits that were applied and the ids that are used up.
      create table replay_marks (
        athlete_id text references athletes on delete cascade,
        mark text,
        primary key (athlete_id, mark)
      );
    `.execute(db);
  },
};
