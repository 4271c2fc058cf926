{% extends "pages/error.html" %}
{% set icon_name = "timer-sand" %}
{% set title = "Too many tries" %}
{% set description = "Too many wrong invite codes have come from your connection. Try this link again in an hour." %}
