{% extends "pages/error.html" %}
{% set icon_name = "timer-sand" %}
{% set title = "Something went wrong on our side" %}
{% set description = "Give it a moment, then reload this page." %}
