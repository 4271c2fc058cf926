{% extends "pages/error.html" %}
{% set icon_name = "link-variant-off" %}
{% set title = "Invite no longer valid" %}
{% set description = "The code may have been changed. Ask your organiser for a new link." %}
