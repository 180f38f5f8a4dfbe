create function get_user_id(user_number integer) returns uuid language sql immutable as $$
  select overlay(overlay(md5(user_number::text) placing '4' from 13) placing '8' from 17)::uuid
$$;

-- Each message has one of four common words, and a word that is unique in its room.
create function seed_messages(room uuid, member_count integer, message_count integer)
returns void language sql as $$
  with inserted as (
    insert into messages (room_id, sequence, author_id, client_message_id, body, search_terms, created_at)
    select room, n, get_user_id(1 + n % member_count), room || ':' || n,
      array_to_string(terms, ' '), terms, now() - (message_count - n) * interval '10 seconds'
    from generate_series(1, message_count) n,
      lateral (select array[(array['gate', 'stage', 'doors', 'crew'])[1 + n % 4], 'ticket' || n]) t (terms)
    returning *
  ), logged as (
    insert into chat_events (room_id, event_id, message_ids, created_at)
    select room, sequence, array[id], created_at from inserted
  )
  insert into notifications (room_id, kind, subject_id, author_id, created_at)
  select room, 'message', id, author_id, created_at from inserted where sequence > message_count * 0.9;

  update rooms set last_event_id = message_count where id = room;
$$;

-- Users, and small public rooms that no case enters.
create function seed_background(user_count integer, room_count integer) returns void language sql as $$
  insert into users (id, email, display_name, folded_name, identity_key, created_at)
  select get_user_id(n), n || '@squelch.test', 'Member ' || n, 'member ' || n,
    rpad(md5(n::text), 86, 'A') || '==', now()
  from generate_series(1, user_count) n;

  insert into sessions (token_hash, user_id, created_at) select md5(email), id, now() from users;

  insert into rooms (name, folded_name, mode, owner_id, hidden, turn_limit_sec, last_event_id, created_at)
  select 'Crew ' || n, 'crew ' || n, 'walkie', get_user_id(n), false, 30, 1, now() - n * interval '1 minute'
  from generate_series(1, room_count) n;

  insert into memberships (room_id, user_id, role, status, joined_at)
  select id, owner_id, 'host', 'active', created_at from rooms;

  insert into messages (room_id, sequence, author_id, client_message_id, body, search_terms, created_at)
  select id, 1, owner_id, id, 'welcome', '{welcome}', created_at from rooms;
$$;

-- item_count is the length of each list other than members and messages.
create function seed_room(
  new_mode room_mode, member_count integer, message_count integer, item_count integer,
  out "roomId" uuid, out "popularMessageId" uuid, out "popularEventId" uuid
) language plpgsql as $$
declare
  room constant uuid := gen_random_uuid();
  author constant uuid := get_user_id(1);
begin
  "roomId" := room;
  create temporary table members on commit drop as
    select n, get_user_id(n) as member_id from generate_series(1, member_count) n;
  create temporary table items on commit drop as
    select n, now() - n * interval '1 hour' as item_time from generate_series(1, item_count) n;

  insert into rooms (id, name, mode, owner_id, turn_limit_sec, created_at)
  values (room, 'Main Stage', new_mode, author, 30, now());
  insert into memberships (room_id, user_id, role, status, last_read_sequence, joined_at)
  select room, member_id, (case new_mode when 'podium' then 'listener' else 'member' end)::member_role,
    'active', message_count, now() - n * interval '1 second'
  from members;

  perform seed_messages(room, member_count, message_count);
  select id into "popularMessageId" from messages where room_id = room and sequence = message_count;
  insert into reactions (message_id, user_id, emoji, created_at)
  select "popularMessageId", member_id, '👍', now() from members;

  -- Every member has voted in the five newest polls, of which one is open.
  insert into polls (room_id, creator_id, question, options, is_quiz, is_closed, final_tallies, created_at)
  select room, author, 'Which gate?', '{A,B}', false, n > 1,
    case when n > 1 then array[member_count / 2, member_count / 2] end, item_time
  from items;
  insert into votes (poll_id, user_id, option_index, answered_ms)
  select id, member_id, n % 2, 1000
  from (select id from polls where room_id = room order by created_at desc limit 5) newest, members
  order by id;

  insert into scheduled_events (room_id, creator_id, title, starts_at, ends_at)
  select room, author, 'Rehearsal', item_time - interval '1 hour', item_time from items;
  insert into scheduled_events (room_id, creator_id, title, starts_at, ends_at)
  values (room, author, 'Encore', now() + interval '3 hours', now() + interval '4 hours');
  insert into scheduled_events (room_id, creator_id, title, starts_at, ends_at)
  values (room, author, 'Show', now() + interval '1 hour', now() + interval '2 hours')
  returning id into "popularEventId";
  insert into rsvps (event_id, user_id, answer)
  select "popularEventId", member_id, (enum_range(null::rsvp_answer))[1 + n % 3] from members;

  insert into questions (room_id, author_id, text, upvote_count, created_at)
  select room, author, 'When do doors open?', n % 20, item_time from items;
  insert into invites (room_id, creator_id, code, created_at)
  select room, author, upper(md5(room || ':' || n)), item_time from items;
  insert into moderation_log (room_id, actor_id, action, target_id, at)
  select room, author, 'mute', get_user_id(2), item_time from items;
  insert into reports (room_id, reporter_id, target_id, reason, details, created_at)
  select room, author, get_user_id(2), 'spam', '', item_time from items;
  insert into recordings (room_id, state, ai_state, created_at)
  select room, 'ready', 'ready', item_time from items;
  insert into turns (room_id, speaker_id, started_at, ended_at)
  select room, author, item_time, item_time from items, generate_series(1, 10);

  if new_mode = 'podium' then
    insert into raised_hands (room_id, user_id) select room, member_id from members where n % 5 = 0;
    insert into quiz_scores (room_id, user_id, score, total_answered_ms)
    select room, member_id, n % 10, n from members;
  else
    update memberships set location_mode = 'exact' where room_id = room;
    insert into locations (room_id, user_id, content, mode, updated_at, received_at)
    select room, member_id, '{"lat": 43.77, "lng": 11.25, "accuracyM": 10}', 'exact', now(), now()
    from members;
  end if;
end
$$;
