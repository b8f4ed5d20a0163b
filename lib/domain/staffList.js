function getSortRank({ active, is_activated }) {
  if (!active) return 2;
  return is_activated ? 0 : 1;
}

/** Returns the accounts with `role`: those in use, then invited ones, then disabled ones, each by name. */
export function listStaffByRole(staffUsers, role) {
  return staffUsers
    .filter((staffUser) => staffUser.role === role)
    .sort(
      (left, right) =>
        getSortRank(left) - getSortRank(right) || left.display_name.localeCompare(right.display_name),
    );
}
