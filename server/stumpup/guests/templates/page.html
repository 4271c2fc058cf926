{% extends "pages/layout.html" %}
{% from "pages/components.html" import render_icon, render_notice %}
{% set squad = page.access.squad %}
{% set fixture = page.access.fixture %}
{% set organiser = page.access.organiser_first_name %}
{% set title = squad.name %}
{% set description = fixture.kickoff_at | format_date_time %}
{% set is_cancelled = page.state == "cancelled" %}
{% set is_scheduled = page.state not in ["cancelled", "completed"] %}

{% block header %}
<div>
  <h1 class="title">{{ squad.name }}</h1>
  <p class="header-detail">{{ render_icon("clock-outline") }}<strong>{{ fixture.kickoff_at | format_date_time }}</strong></p>
  <p class="header-detail">
    {{ render_icon("map-marker-outline") }}
    <span><strong>{{ fixture.venue_name }}</strong> <small>{{ fixture.venue_address }}</small></span>
  </p>
</div>
{% if is_scheduled %}
<div class="button-row">
  <a class="button button-inverse" href="{{ page.directions_url }}" target="_blank">{{ render_icon("near-me") }}Directions</a>
  <a class="button button-inverse" href="{{ page.path }}/calendar.ics">{{ render_icon("calendar-plus") }}Add to calendar</a>
</div>
{% endif %}
{% endblock %}

{% block content %}
{% if page.claimed_guest and is_scheduled %}
  {% include "guests/confirmation.html" %}
{% elif page.state == "open" %}
  {% if page.is_full %}
    {% call render_notice("account-group-outline", "warning", "Fixture full") %}
      Check with {{ organiser }} that you have a place before you pay.
    {% endcall %}
  {% endif %}
  {% include "guests/payment_instructions.html" %}
  {% include "guests/claim_form.html" %}
{% else %}
  {% include "guests/closed.html" %}
{% endif %}
{% if fixture.notes and is_scheduled %}
  {% call render_notice("text-box-outline", "neutral", "Notes from " ~ organiser) %}
    {{ fixture.notes }}
  {% endcall %}
{% endif %}
{% endblock %}
