export const createPromoter = (organiser, overrides = {}) =>
  organiser.api.createPromoter({
    body: { name: 'Night Shift', bio: 'Late parties in small rooms.', ...overrides },
  });

/** Invites `member` to the team of a venue or promoter, and accepts. */
export async function addTeamMember(manager, hostId, member, role = 'manager') {
  const { id } = await manager.api.inviteToTeam({
    params: { id: hostId },
    body: { mobile: member.mobile, role },
  });
  await member.api.acceptInvitation({ params: { id } });
  return member;
}

export const approvePromoter = (manager, venueId, promoterId) =>
  manager.api.approvePromoter({ params: { id: venueId, promoterId } });
