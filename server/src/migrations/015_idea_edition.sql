-- One row, which changes with any idea. Servers check it before reusing an answer.
CREATE TABLE idea_edition (id uuid PRIMARY KEY);
INSERT INTO idea_edition VALUES (gen_random_uuid());
