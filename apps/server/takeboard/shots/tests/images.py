from io import BytesIO

from PIL import Image


def create_image_file(size=(160, 90), *, mode="RGB", color="red", format="JPEG", **save_options):
    file = BytesIO()
    Image.new(mode, size, color).save(file, format, **save_options)
    file.name = f"frame.{format.lower()}"
    file.seek(0)
    return file
