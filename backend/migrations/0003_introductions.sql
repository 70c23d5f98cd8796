ALTER TABLE introductions ADD CONSTRAINT introductions_one_a_room
  EXCLUDE USING gist (centre_id WITH =, room WITH =, tstzrange(at, room_free_at) WITH &&)
  WHERE (state IN ('proposed', 'accepted', 'held'));--> statement-breakpoint
ALTER TABLE introduction_sides ADD CONSTRAINT introduction_sides_one_place
  EXCLUDE USING gist (user_id WITH =, tstzrange(at, ends_at) WITH &&)
  WHERE (state IN ('proposed', 'accepted', 'held'));
