{%- set text = texts[step] -%}
{%- set start_url = "delete-account?lang=" ~ language -%}
{%- set error_attributes = {"aria-invalid": "true", "aria-describedby": "error"} if error_code else {} -%}
{%- macro render_error() -%}
  {% if error_code %}<p id="error" role="alert">{{ texts.errors[error_code] }}</p>{% endif %}
{%- endmacro -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>{{ text["title"] }} · Cropkin</title>
    <style>{% include "page.css" %}</style>
  </head>
  <body>
    <header>
      <svg viewBox="0 0 64 64" width="40" height="40" aria-hidden="true">
        <rect width="64" height="64" fill="#1f7a1f" rx="15"/>
        <path fill="#fff" d="M30.2 33C29.6 20.5 38 13 52 13.5 52.4 26 44.5 33.6 30.2 33"/>
        <path fill="#fff" d="M31 38.5C19 39.2 12 33 12 22c11.5-.5 19.2 5.5 19 16.5"/>
        <path fill="none" stroke="#fff" stroke-linecap="round" stroke-width="3.8" d="M31 50V38c0-4 1-7 4-10"/>
      </svg>
      <strong>Cropkin</strong>
      {% if step == "email" %}
        {% set other = texts.other_language %}
        <a class="link" href="delete-account?lang={{ other.code }}" lang="{{ other.code }}">{{ other.name }}</a>
      {% endif %}
    </header>
    <main>
      <h1>{{ text["title"] }}</h1>
      <p>{{ text.introduction.format(email=email, length=code_length, minutes=code_minutes) }}</p>
      {% if step == "email" %}
        <ul>
          {% for consequence in text.consequences %}<li>{{ consequence }}</li>{% endfor %}
        </ul>
        <form method="post" action="{{ start_url }}">
          <label for="email">{{ text.label }}</label>
          <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" required{{ error_attributes | xmlattr }}>
          {{ render_error() }}
          <button class="button">{{ text.submit }}</button>
        </form>
      {% elif step == "code" %}
        <form method="post" action="confirm-deletion?lang={{ language }}">
          <input name="email" type="hidden" value="{{ email }}">
          <label for="code">{{ text.label }}</label>
          <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" autofocus required{{ error_attributes | xmlattr }}>
          {{ render_error() }}
          <p class="warning">{{ text.warning }}</p>
          <button class="button destructive">{{ text.submit }}</button>
          <button class="link" formaction="{{ start_url }}" formnovalidate>{{ text.resend }}</button>
        </form>
      {% endif %}
      {% if step in ("code", "no_account") %}
        <a class="link" href="{{ start_url }}">{{ texts.code.restart }}</a>
      {% endif %}
    </main>
    <footer>{{ texts.contact }} <a href="mailto:{{ contact_email }}">{{ contact_email }}</a></footer>
  </body>
</html>
