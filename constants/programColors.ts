/** Tells programs apart in the schedule. Each meets WCAG AA as text on its own tint; red is kept for conflicts. */
export const PROGRAM_COLORS = ['#60a5fa', '#34d399', '#e879f9', '#fbbf24', '#22d3ee', '#a78bfa', '#a3e635', '#fb923c'];
