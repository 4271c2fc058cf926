{% extends "pages/error.html" %}
{% set icon_name = "link-variant-off" %}
{% set title = "This link doesn't work" %}
{% set description = "Check that you have the whole link, or ask your organiser to share it again." %}
