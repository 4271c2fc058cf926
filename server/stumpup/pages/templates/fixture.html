{% extends "pages/layout.html" %}
{% set title = "Open your fixture" %}
{% set description = "See the venue and kick-off, say if you're in and pay your match fee." %}

{% block header %}
<div class="introduction">
  <h1 class="display">Your fixture is<br>in the app</h1>
</div>
{% endblock %}

{% block content %}
<section class="card card-body">
  <p>{{ description }}</p>
  <a class="button button-primary" href="stumpup://f/{{ fixture_id }}">Open in Stump Up</a>
  <p class="caption">On a computer? Open this link on your phone.</p>
</section>
{% include "pages/about_app.html" %}
{% endblock %}
