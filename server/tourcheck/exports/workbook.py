"""Writes the XLSX file. A child process imports this module, so it imports no database code."""

import json
from io import BytesIO

from xlsxwriter import Workbook

from tourcheck.exports.sheets import (
    GUEST_COLUMNS,
    TOUR_COLUMNS,
    Column,
    Row,
    attach_notes,
    build_total_row,
)

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
HEADER_HEIGHT = 34
HEADER_STYLE = {
    "bold": True,
    "font_color": "#FFFFFF",
    "bg_color": "#5E1A14",
    "text_wrap": True,
    "valign": "top",
}


class SheetWriter:
    def __init__(self, workbook: Workbook, name: str, columns: list[Column]) -> None:
        self.workbook = workbook
        self.columns = columns
        self.worksheet = workbook.add_worksheet(name)

    def write_table(self, rows: list[Row]) -> None:
        titles = [column.title for column in self.columns]
        self.worksheet.write_row(0, 0, titles, self.workbook.add_format(HEADER_STYLE))
        self.worksheet.set_row(0, HEADER_HEIGHT)
        self.worksheet.freeze_panes(1, 0)
        self.worksheet.autofilter(0, 0, len(rows), len(self.columns) - 1)
        for column_index, column in enumerate(self.columns):
            self.worksheet.set_column(column_index, column_index, column.width)
        self.write_rows(rows, start_index=1)

    def write_rows(self, rows: list[Row], start_index: int, is_bold: bool = False) -> None:
        for column_index, (_, key, cell_type, _) in enumerate(self.columns):
            cell_format = self.workbook.add_format(
                {
                    "num_format": cell_type.number_format,
                    "text_wrap": cell_type.is_wrapped,
                    "bold": is_bold,
                    "align": "left",
                    "valign": "top",
                }
            )
            for row_index, row in enumerate(rows, start_index):
                if row.get(key) is not None:
                    value = cell_type.parse_value(row[key])
                    cell_type.write_cell(
                        self.worksheet, row_index, column_index, value, cell_format
                    )


def build_workbook(export_json: str) -> bytes:
    tours, guests, notes = json.loads(export_json)
    attach_notes(tours, guests, notes)

    output = BytesIO()
    # in_memory keeps guest data out of temporary files.
    with Workbook(output, {"in_memory": True}) as workbook:
        tour_writer = SheetWriter(workbook, "Tours", TOUR_COLUMNS)
        guest_writer = SheetWriter(workbook, "Bookings", GUEST_COLUMNS)
        tour_writer.write_table(tours)
        guest_writer.write_table(guests)
        guest_writer.worksheet.ignore_errors({"number_stored_as_text": "A1:XFD1048576"})
        if len(tours) == 1:
            guest_writer.worksheet.activate()
        elif tours:
            # The empty row above the total keeps it out of sorting and filtering.
            tour_writer.write_rows([build_total_row(tours)], len(tours) + 2, is_bold=True)
    return output.getvalue()
