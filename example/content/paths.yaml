- key: first-month
  title: Your first month
  summary: How we work, and how to get home unhurt.
  courses: [welcome, manual-handling, fire-safety]

- key: team-lead
  title: New team lead
  summary: The three conversations that the job is made of.
  courses: [giving-feedback, one-to-ones, fair-interviews]
