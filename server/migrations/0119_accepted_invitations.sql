-- Up Migration

-- The invitation by which the user joined their current household, so that they can retry the request.
ALTER TABLE users ADD COLUMN accepted_invitation_id uuid;

UPDATE users
SET accepted_invitation_id = transfer.invitation_id
FROM household_transfers AS transfer
WHERE transfer.user_id = users.id AND transfer.household_id = users.household_id;
