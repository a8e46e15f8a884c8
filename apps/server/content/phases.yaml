- id: foundation
  title: Settle in
  summary: Get to know your own patterns, and find a few small things that fit your days.
  illustration: seedling
  weekShare: 0.25
  levelIncrease: 0
  workoutWeek: [strength, walking, rest, mobility, strength, walking, rest]

- id: build
  title: Build
  summary: Add a little to what already works, with stronger sessions and new meals to try.
  illustration: muscle
  weekShare: 0.45
  levelIncrease: 1
  workoutWeek: [strength, walking, mobility, strength, rest, walking, rest]

- id: sustain
  title: Make it yours
  summary: Keep what helped, drop what didn't, and plan for the weeks when life gets busy.
  illustration: tree
  weekShare: 0.3
  levelIncrease: 2
  workoutWeek: [strength, walking, strength, wind_down, strength, walking, rest]
