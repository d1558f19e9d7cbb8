import { sql, type Migration } from 'kysely';

export const people: Migration = {
  async up(db) {
    await sql`
      create table team_staff (
        team_id text references teams on delete cascade,
        user_id text references users on delete cascade,
        primary key (team_id, user_id)
      );
      create index on team_staff (user_id);

      create table team_members (
        team_id text references teams on delete cascade,
        athlete_id text references users on delete cascade,
        primary key (team_id, athlete_id)
      );
      create index on team_members (athlete_id);

      create table team_applicants (
        team_id text references teams on delete cascade,
        athlete_id text references users on delete cascade,
        primary key (team_id, athlete_id)
      );
      create index on team_applicants (athlete_id);

      create table team_workouts (
        team_id text references teams on delete cascade,
        id text,
        series_id text,
        date date not null,
        start_time text not null,
        duration_min integer not null,
        type text not null,
        intensity text not null check (intensity in ('low', 'moderate', 'high')),
        game boolean not null,
        created_by text references users on delete set null,
        deleted boolean not null default false,
        primary key (team_id, id)
      );
      create index on team_workouts (team_id, date, start_time) where not deleted;
      create index on team_workouts (created_by);

      create table team_excuses (
        team_id text,
        workout_id text,
        athlete_id text references users on delete cascade,
        primary key (team_id, workout_id, athlete_id),
        foreign key (team_id, workout_id) references team_workouts on delete cascade
      );
      create index on team_excuses (athlete_id);

      create table codes (
        code text primary key,
        purpose text not null,
        issuer_id text references users on delete cascade,
        athlete_id text references users on delete cascade,
        team_id text references teams on delete cascade,
        expires_at timestamptz not null
      );
      create index on codes (issuer_id);
      create index on codes (athlete_id);
      create index on codes (team_id);

      -- The children who have never had a guardian's consent.
      create table consent_waits (
        athlete_id text primary key references users on delete cascade,
        erases_at timestamptz not null
      );
      create index on athletes ((profile ->> 'guardianEmail'));

      create table password_resets (
        user_id text primary key references users on delete cascade,
        code_hash text not null,
        expires_at timestamptz not null
      );
    `.execute(db);
  },
};
