export default {
  heading: "Bring your list in",
  introduction:
    "Paste it from a spreadsheet, your notes or a chat. You check every shot before anything is added.",
  pasteLabel: "Your shot list",
  pastePlaceholder: "One shot a line, or a table with headings",
  preview: "Preview",
  chooseFile: "Choose a file",
  fileHint: "CSV, TSV, Excel (.xlsx) or Markdown, up to 5 MB",
  offline: "Importing needs a connection.",
  readOnlyTitle: "You can’t import here",
  readOnlyMessage: "Only the owner and editors can add shots.",
  found_one: "{{count}} shot found",
  found_other: "{{count}} shots found",
  changeSource: "Change list",
  columns: "Columns",
  columnName: "Column {{number}}",
  labeledNotes: "Keep in notes",
  skip: "Leave out",
  keepNumbers: "Keep the list’s shot numbers",
  keepNumbersHint: "This locks the project’s numbering.",
  numberInUse: "Not possible: two shots would be number {{number}}.",
  skippedRow: "Row {{row}} isn’t a shot, so it’s skipped: {{text}}",
  toCheck: "{{count}} to check",
  notes: "Notes: {{notes}}",
  confirm_one: "Add {{count}} shot",
  confirm_other: "Add {{count}} shots",
  imported_one: "Added {{count}} shot",
  imported_other: "Added {{count}} shots",
  warning: {
    unknown_value: "Row {{row}}: “{{value}}” doesn’t fit its column, so it’s kept in the notes.",
    approximate_value:
      "Row {{row}}: we used the closest match for “{{value}}” and kept it in the notes.",
    text_moved_to_notes:
      "Row {{row}}: the text is too long and continues in the notes: “{{value}}”",
    text_omitted: "Row {{row}}: the notes are full, so this is left out: “{{value}}”",
  },
  error: {
    empty: "There are no shots in this list.",
    numberConflict:
      "One of these shot numbers is now in use. Turn off “Keep the list’s shot numbers”.",
    tooLarge: "This list is larger than 5 MB. Remove its pictures, or save it as CSV.",
    tooManyColumns: "This list has more than 100 columns. Remove the ones you don’t need.",
    tooManyRows: "This list has more than 5,000 rows. Split it across projects.",
    unclosedQuote:
      "A cell starts with a quotation mark that is never closed. Close it and try again.",
    unreadable: "This file can’t be read. Save it as CSV or Excel (.xlsx), without a password.",
  },
};
