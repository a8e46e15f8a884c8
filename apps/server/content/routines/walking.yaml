- id: round_the_block
  title: Round the block
  summary: Five minutes, door to door. The hardest part is your shoes.
  illustration: shoe
  category: walking
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: Walk
      steps:
        - name: Head out
          seconds: 150
          instruction: Walk away from your door at whatever pace comes naturally.
          easierOption: Walk from room to room indoors.
        - name: Turn for home
          seconds: 150
          instruction: Turn round and come back, with your eyes up and your arms loose.
          easierOption: Pause whenever you like.

- id: after_meal_stroll
  title: After-meal stroll
  summary: An easy ten minutes that is gentle on a full stomach.
  illustration: tree
  category: walking
  level: 1
  equipment: []
  isPremium: false
  blocks:
    - title: Walk
      steps:
        - name: Amble
          seconds: 180
          instruction: Start slower than feels necessary and let your meal settle.
          easierOption: Potter about and clear the table.
        - name: Find a rhythm
          seconds: 300
          instruction: Lengthen your stride a little. You should be able to chat with no effort.
          easierOption: Stay at an amble.
        - name: Ease off
          seconds: 120
          instruction: Slow down for the last stretch and let your shoulders drop.
          easierOption: Finish by standing and swaying.

- id: brisk_ten
  title: Brisk ten
  summary: Three short spells of walking as if you were a little late.
  illustration: sun
  category: walking
  level: 2
  equipment: []
  isPremium: false
  blocks:
    - title: Warm-up
      steps:
        - name: Easy pace
          seconds: 120
          instruction: Walk comfortably and roll through each foot from heel to toe.
          easierOption: Take shorter steps.
    - title: Intervals
      roundCount: 3
      steps:
        - name: Brisk
          seconds: 90
          instruction: Speed up until you could talk but not sing.
          easierOption: Go only slightly faster.
        - name: Recover
          seconds: 45
          instruction: Drop back to a stroll.
          easierOption: Stand still for a moment.
    - title: Cool-down
      steps:
        - name: Stroll
          seconds: 75
          instruction: Let your breathing settle.
          easierOption: Sit on a wall or bench.

- id: power_intervals
  title: Power walk intervals
  summary: Five one-minute pushes, with no running.
  illustration: lightning
  category: walking
  level: 3
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Build up
          seconds: 105
          instruction: Go from easy to brisk, a little faster every few steps.
          easierOption: Stop building at a comfortable pace.
    - title: Intervals
      roundCount: 5
      steps:
        - name: Push
          seconds: 60
          instruction: Bend your elbows and take quick, short steps, until you can say only a few words at a time.
          easierOption: Push for the first half only.
        - name: Float
          seconds: 25
          instruction: Ease off but keep moving.
          easierOption: Slow right down.
    - title: Cool-down
      steps:
        - name: Walk it out
          seconds: 70
          instruction: Stroll until you can speak in full sentences.
          easierOption: Stand and shake out your legs.

- id: noticing_walk
  title: Noticing walk
  summary: Twenty easy minutes that give your attention somewhere to go.
  illustration: blossom
  category: walking
  level: 1
  equipment: []
  isPremium: true
  blocks:
    - title: Walk
      steps:
        - name: Feet
          seconds: 300
          instruction: Feel how the ground changes under you, from paving to grass to kerb.
          easierOption: Choose a flat, familiar route.
        - name: Sounds
          seconds: 300
          instruction: Pick out the nearest sound, then the furthest.
          easierOption: Listen from a bench.
        - name: Colours
          seconds: 300
          instruction: Turn for home. Choose a colour and count the places where you find it.
          easierOption: Slow down to look.
        - name: Nothing in particular
          seconds: 300
          instruction: Let your mind wander for the rest of the way.
          easierOption: Take the shortest way back.

- id: three_and_three
  title: Three fast, three slow
  summary: Longer, even intervals that are easy to settle into.
  illustration: stopwatch
  category: walking
  level: 2
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Loosen up
          seconds: 120
          instruction: Walk easily and roll your shoulders a few times.
          easierOption: Begin on level ground.
    - title: Intervals
      roundCount: 3
      steps:
        - name: Purposeful pace
          seconds: 180
          instruction: Walk fast enough to feel warm and breathe more deeply.
          easierOption: Alternate lamp posts of fast and slow.
        - name: Easy pace
          seconds: 180
          instruction: Slow down until your breathing is quiet again.
          easierOption: Rest for the first minute.

- id: hill_repeats
  title: Hill repeats
  summary: Half an hour built round any slope or flight of steps near you.
  illustration: mountain
  category: walking
  level: 3
  equipment: []
  isPremium: true
  blocks:
    - title: Warm-up
      steps:
        - name: Walk to your hill
          seconds: 420
          instruction: Start easy and reach a brisk pace by the time you arrive.
          easierOption: Stay easy all the way.
    - title: Repeats
      roundCount: 5
      steps:
        - name: Climb
          seconds: 90
          instruction: Lean slightly forward, shorten your stride and drive with your arms.
          easierOption: Walk briskly on the flat instead.
        - name: Come down
          seconds: 120
          instruction: Descend slowly with soft knees, using a handrail if there is one.
          easierOption: Wait at the bottom until you feel ready.
    - title: Cool-down
      steps:
        - name: Walk home
          seconds: 270
          instruction: Take it gently and let your legs loosen.
          easierOption: Stop for a sit on the way.
        - name: Calf stretch
          seconds: 60
          instruction: Press one heel into the ground behind you. Change legs halfway.
          easierOption: Take a shorter stride.
