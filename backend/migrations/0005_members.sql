-- A position as a point on the unit sphere. Straight-line distance between such points sorts as the
-- haversine distance does, and GiST can read it nearest first. The fourth coordinate, under a metre,
-- gives members on one grid point a fixed order, so that pages neither repeat nor miss them.
CREATE FUNCTION sphere_point(lat float8, lng float8, tie_break integer) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat), tie_break * 5e-17::float8]);
--> statement-breakpoint
CREATE INDEX positions_nearest ON positions USING gist (sphere_point(lat, lng, hashtext(user_id::text)));
